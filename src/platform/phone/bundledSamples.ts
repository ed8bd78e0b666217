import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

/** Decodes a sample that ships in the app. The bytes never pass through JavaScript. */
export async function loadBundledSample(context: AudioContext, path: string): Promise<AudioBuffer> {
  if (Platform.OS === 'ios')
    return context.decodeAudioData(`file://${MainBundlePath}/samples/${path}`);

  // An Android asset is inside the APK, where the decoder cannot open it by path.
  const temporaryPath = `${CachesDirectoryPath}/${path.replaceAll('/', '_')}`;
  await copyFileAssets(`samples/${path}`, temporaryPath);
  try {
    return await context.decodeAudioData(`file://${temporaryPath}`);
  } finally {
    await unlink(temporaryPath);
  }
}
