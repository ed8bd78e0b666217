import { decodeAudioData } from 'react-native-audio-api';
import { SAMPLE_RATE } from '../../library/sounds/sampleRate';
import type { RenderSupport } from '../../ports/renderSupport';
import { loadBundledSample } from './bundledSamples';

export function createPhoneRenderSupport(): RenderSupport {
  // The audio context would resample to the device's rate.
  const decoder = { decodeAudioData: (uri: string) => decodeAudioData(uri, SAMPLE_RATE) };
  return {
    loadSample: (path) => loadBundledSample(decoder, path),
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
