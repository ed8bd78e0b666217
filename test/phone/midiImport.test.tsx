import { readFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { createMidiFile, createRockBeat } from '../import/midiBuilder';
import { mountApp, pressByRole } from './support/mountApp';

test('a MIDI file from the document picker opens in the editor', async () => {
  const bytes = createMidiFile([createRockBeat()]);
  const pickedFile = { uri: 'content://1', name: 'Rock.mid', size: bytes.length };
  jest.mocked(pick).mockResolvedValue([pickedFile] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: pickedFile.uri, localUri: 'file:///caches/picked' },
    ]);
  jest.mocked(readFile).mockResolvedValue(Buffer.from(bytes).toString('base64'));

  await mountApp();
  await pressByRole('tab', 'Editor');
  await pressByRole('button', 'Import MIDI file');
  await fireEvent.press(await screen.findByRole('button', { name: 'Save to User' }));
  expect(screen.getByRole('button', { name: 'Bumbo, step 1: normal' })).toBeOnTheScreen();
});
