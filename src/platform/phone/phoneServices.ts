import type { Services } from '../../ports/services';
import { createMmkvStorage } from '../mmkvStorage';
import { createPhoneAudioServices } from './phoneAudioServices';
import { createPhoneCrashReporter } from './phoneCrashReporter';
import { createPhoneFiles } from './phoneFiles';
import { listPhoneLanguageTags } from './phoneLanguages';
import { createPhoneLink } from './phoneLink';
import { createPhoneMidi } from './phoneMidi';
import { createPhoneRenderSupport } from './phoneRenderSupport';
import { createPhoneShareLinks } from './phoneShareLinks';

export function createPhoneServices(): Services {
  return {
    // First, so that it can report a failure of any other service.
    crashReporter: createPhoneCrashReporter(),
    ...createPhoneAudioServices(),
    storage: createMmkvStorage(),
    midi: createPhoneMidi(),
    link: createPhoneLink(),
    files: createPhoneFiles(),
    renderSupport: createPhoneRenderSupport(),
    shareLinks: createPhoneShareLinks(),
    languageTags: listPhoneLanguageTags(),
    keyboard: null,
    offlineCache: null,
  };
}
