import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import {
  MAX_MIDI_FILE_MEGABYTES,
  MAX_MIDI_TRACK_COUNT,
} from '../../formats/midiImport/importFailure';
import { readMidiScore } from '../../formats/midiImport/midiScore';
import { getImportName } from '../../state/import/importCommands';
import type { PickedMidiFile } from '../../state/import/pickMidiFile';
import { MessageCard } from '../controls/MessageCard';
import type { RhythmOpenerProps } from '../editor/editorProps';
import { FooterButton } from '../overlay/FooterButton';
import { Sheet } from '../overlay/Sheet';
import { useTranslation } from '../text/useTranslation';
import { ImportSheet } from './ImportSheet';

interface MidiFileSheetProps extends RhythmOpenerProps {
  file: PickedMidiFile;
  onRetry(): void;
  onClose(): void;
}

/** Reads `file`, and shows either the import choices or the reason why there are none. */
export default function MidiFileSheet({
  file: { name, content },
  onOpen,
  onRetry,
  onClose,
}: MidiFileSheetProps): ReactElement {
  const { t } = useTranslation();
  const score = useMemo(
    () => (content.success ? readMidiScore(content.value) : content),
    [content],
  );
  if (score.success) {
    const rhythmName = getImportName(name, t('editor.untitled'));
    return <ImportSheet score={score.value} name={rhythmName} onOpen={onOpen} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('importing.failures.title')}
      onClose={onClose}
      footer={
        <FooterButton label={t('importing.failures.retry')} tone="accent" onPress={onRetry} />
      }
    >
      <MessageCard
        role="alert"
        icon={TriangleAlert}
        tone="danger"
        title={name}
        details={[
          t(`importing.failures.${score.failure}`, {
            megabytes: MAX_MIDI_FILE_MEGABYTES,
            trackCount: MAX_MIDI_TRACK_COUNT,
          }),
        ]}
      />
    </Sheet>
  );
}
