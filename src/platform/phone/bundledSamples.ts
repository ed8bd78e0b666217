import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { AudioBuffer } from 'react-native-audio-api';

interface SampleDecoder {
  decodeAudioData(uri: string): Promise<AudioBuffer>;
}

/** Makes each temporary path unique: playback and an export can load one sample at the same time. */
let loadCount = 0;

/** Decodes a sample that ships in the app. The bytes never pass through JavaScript. */
export async function loadBundledSample(
  decoder: SampleDecoder,
  path: string,
): Promise<AudioBuffer> {
  if (Platform.OS === 'ios')
    return decoder.decodeAudioData(`file://${MainBundlePath}/samples/${path}`);

  // An Android asset is inside the APK, where the decoder cannot open it by path.
  const temporaryPath = `${CachesDirectoryPath}/${loadCount++}_${path.replaceAll('/', '_')}`;
  await copyFileAssets(`samples/${path}`, temporaryPath);
  try {
    return await decoder.decodeAudioData(`file://${temporaryPath}`);
  } finally {
    await unlink(temporaryPath);
  }
}
