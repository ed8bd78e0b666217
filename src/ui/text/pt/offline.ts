import type { offline as en } from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof en> = {};
