import { appendFile, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createPhoneFiles } from '../../src/platform/phone/phoneFiles';

const MIDI_TYPE = { mimeTypes: ['audio/midi'], extensions: ['.mid'] };

test('a file is shared by its encoded URL, and deleted when the sheet is dismissed', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  const file = await createPhoneFiles().createFile('a #1.wav', 'audio/wav');
  await file.appendBytes(Uint8Array.of(0, 255, 128));
  await file.deliver();

  expect(appendFile).toHaveBeenCalledWith('/caches/outgoing/0/a #1.wav', 'AP+A', 'base64');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/outgoing/0/a%20%231.wav',
    type: 'audio/wav',
    failOnCancel: false,
  });
  expect(unlink).toHaveBeenLastCalledWith('/caches/outgoing/0');
});

test('a picked file is read from a copy, which is then deleted', async () => {
  const uri = 'content://drive/1';
  jest.mocked(pick).mockResolvedValueOnce([{ uri, name: 'a.mid', size: 3 }] as any);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: uri, localUri: 'file:///caches/1/picked' },
    ]);
  jest.mocked(readFile).mockResolvedValue('AP+A');
  const file = await createPhoneFiles().pickFile(MIDI_TYPE);

  expect([...(await file!.readBytes())]).toEqual([0, 255, 128]);
  expect(unlink).toHaveBeenLastCalledWith('/caches/1/picked');
});

test('a cancelled picker gives no file', async () => {
  expect(await createPhoneFiles().pickFile(MIDI_TYPE)).toBeNull();
});
