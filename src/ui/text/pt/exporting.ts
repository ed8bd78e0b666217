import type { exporting as en } from '../en/exporting';
import type { Translation } from '../translation';

export const exporting: Translation<typeof en> = {};
