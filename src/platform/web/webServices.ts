import type { Services } from '../../ports/services';
import { createWebAudio } from './webAudio';
import { createWebKeyboard } from './webKeyboard';
import { createWebStorage } from './webStorage';
import { createWorkerTicker } from './workerTicker';

export function createWebServices(): Services {
  return {
    audio: createWebAudio(),
    ticker: createWorkerTicker(),
    storage: createWebStorage(),
    keyboard: createWebKeyboard(),
  };
}
