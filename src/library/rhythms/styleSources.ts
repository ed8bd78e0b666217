import { SAMBA_ENREDO } from './styles/sambaEnredo';
import type { StyleSource } from './types';

/** In display order. */
export const STYLE_SOURCES: StyleSource[] = [SAMBA_ENREDO];
