import type { Services } from '../../ports/services';
import type { Ticker } from '../../ports/ticker';
import { createMmkvStorage } from '../mmkvStorage';
import { createPhoneAudio } from './phoneAudio';

const intervalTicker: Ticker = {
  startTicking(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};

export function createPhoneServices(): Services {
  return {
    audio: createPhoneAudio(),
    ticker: intervalTicker,
    storage: createMmkvStorage(),
    keyboard: null,
  };
}
