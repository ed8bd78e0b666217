import type { practice as en } from '../en/practice';
import type { Translation } from '../translation';

export const practice: Translation<typeof en> = {};
