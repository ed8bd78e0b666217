import type { audio as en } from '../en/audio';
import type { Translation } from '../translation';

export const audio: Translation<typeof en> = {};
