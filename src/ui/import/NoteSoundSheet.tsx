import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NoteMapping } from '../../formats/midiImport/convertBar';
import { Button } from '../controls/Button';
import { SoundSheet } from '../editor/sheets/SoundSheet';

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
          <Button label={t('importing.leaveOut')} onPress={leaveNoteOut} style={styles.button} />
          <Button label={t('editor.done')} tone="accent" onPress={onClose} style={styles.button} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
