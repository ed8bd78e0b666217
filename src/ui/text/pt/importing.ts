import type { importing as en } from '../en/importing';
import type { Translation } from '../translation';

export const importing: Translation<typeof en> = {};
