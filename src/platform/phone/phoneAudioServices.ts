// PLACEHOLDER
import type { Services } from '../../ports/services';
import { createPhoneAudio } from './phoneAudio';

export function createPhoneAudioServices(): Pick<
  Services,
  'audio' | 'ticker' | 'audioRouting' | 'playbackSession'
> {
  return {
    audio: createPhoneAudio(),
    ticker: {
      getHostTimeMs: () => performance.now(),
      startTicking(callback, intervalMs) {
        const timer = setInterval(callback, intervalMs);
        return () => clearInterval(timer);
      },
    },
    audioRouting: null,
    playbackSession: null,
  };
}
