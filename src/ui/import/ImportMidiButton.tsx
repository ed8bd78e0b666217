import FileMusic from 'lucide-react-native/icons/file-music';
import { useState, type ReactElement } from 'react';
import { pickMidiFile, type PickedMidiFile } from '../../state/import/pickMidiFile';
import { Button } from '../controls/Button';
import { createLazySheet } from '../crash/createLazySheet';
import type { RhythmOpenerProps } from '../editor/editorProps';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

const MidiFileSheet = createLazySheet(() => import('./MidiFileSheet'));

export function ImportMidiButton({ onOpen }: RhythmOpenerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [file, setFile] = useState<PickedMidiFile | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedFile = await dispatch(pickMidiFile());
    // A slow read may finish after a later pick has opened the sheet, which keeps its own file.
    if (pickedFile) setFile((openFile) => (openFile === file ? pickedFile : openFile));
  }

  return (
    <>
      <Button label={t('importing.title')} icon={FileMusic} onPress={chooseFile} />
      {file && (
        <MidiFileSheet
          file={file}
          onOpen={onOpen}
          onRetry={chooseFile}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}
