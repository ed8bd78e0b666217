import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = { syncOff: 'Sincronia desligada' };
