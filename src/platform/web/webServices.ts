import type { Services } from '../../ports/services';
import { createWebAudio } from './webAudio';
import { createWebCrashReporter } from './webCrashReporter';
import { createWebFiles } from './webFiles';
import { createWebKeyboard } from './webKeyboard';
import { createWebMidi } from './webMidi';
import { createWebOfflineCache } from './webOfflineCache';
import { createWebPlaybackSession } from './webPlaybackSession';
import { createWebRenderSupport } from './webRenderSupport';
import { createWebShareLinks } from './webShareLinks';
import { createWebStorage } from './webStorage';
import { createWorkerTicker } from './workerTicker';

export function createWebServices(): Services {
  // First, so that it can report a failure of any other service.
  const crashReporter = createWebCrashReporter();
  const audio = createWebAudio();
  return {
    crashReporter,
    audio,
    renderSupport: createWebRenderSupport(audio),
    ticker: createWorkerTicker(),
    playbackSession: createWebPlaybackSession(),
    storage: createWebStorage(),
    midi: createWebMidi(),
    files: createWebFiles(),
    shareLinks: createWebShareLinks(),
    languageTags: [...navigator.languages],
    keyboard: createWebKeyboard(),
    offlineCache: createWebOfflineCache(),
    audioRouting: null,
    link: null,
  };
}
