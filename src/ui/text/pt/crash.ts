import type { crash as en } from '../en/crash';
import type { Translation } from '../translation';

export const crash: Translation<typeof en> = {};
