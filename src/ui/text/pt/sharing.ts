import type { sharing as en } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof en> = {};
