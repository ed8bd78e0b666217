import type { Services } from '../../ports/services';
import { createPhoneAudio } from './phoneAudio';
import { createPhoneAudioRouting } from './phoneAudioRouting';
import { createPhonePlaybackSession } from './phonePlaybackSession';
import { createPhoneTicker } from './phoneTicker';
import NativeAudioDevice from './specs/NativeAudioDevice';
import NativeBackgroundPlayback from './specs/NativeBackgroundPlayback';

export function createPhoneAudioServices(): Pick<
  Services,
  'audio' | 'ticker' | 'audioRouting' | 'playbackSession'
> {
  const backgroundModule = NativeBackgroundPlayback ?? null;
  const audioRouting = createPhoneAudioRouting(NativeAudioDevice);
  const audio = createPhoneAudio(audioRouting, backgroundModule);
  const ticker = createPhoneTicker(backgroundModule);
  const playbackSession = createPhonePlaybackSession(audio, ticker, backgroundModule);
  return { audio, ticker, audioRouting, playbackSession };
}
