import type { midi as en } from '../en/midi';
import type { Translation } from '../translation';

export const midi: Translation<typeof en> = {};
