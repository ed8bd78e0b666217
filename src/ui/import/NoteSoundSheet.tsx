import type { ReactElement } from 'react';
import type { NoteMapping } from '../../formats/midiImport/convertBar';
import { SoundSheet } from '../editor/sheets/SoundSheet';
import { FooterButton } from '../overlay/FooterButton';
import { useTranslation } from '../text/useTranslation';

interface NoteSoundSheetProps {
  mapping: NoteMapping;
  onChange(soundId: string | null): void;
  onClose(): void;
}

export function NoteSoundSheet({ mapping, onChange, onClose }: NoteSoundSheetProps): ReactElement {
  const { t } = useTranslation();

  function leaveNoteOut(): void {
    onChange(null);
    onClose();
  }

  return (
    <SoundSheet
      title={t('importing.soundFor', { number: mapping.noteNumber })}
      soundId={mapping.soundId}
      onChoose={onChange}
      onClose={onClose}
      footer={
        <>
          <FooterButton label={t('importing.leaveOut')} onPress={leaveNoteOut} />
          <FooterButton label={t('editor.done')} tone="accent" onPress={onClose} />
        </>
      }
    />
  );
}
