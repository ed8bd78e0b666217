import { BOSSA_NOVA } from './styles/bossaNova';
import { CHORO } from './styles/choro';
import { MAXIXE } from './styles/maxixe';
import { PAGODE } from './styles/pagode';
import { PARTIDO_ALTO } from './styles/partidoAlto';
import { SAMBA_CANCAO } from './styles/sambaCancao';
import { SAMBA_DE_RODA } from './styles/sambaDeRoda';
import { SAMBA_ENREDO } from './styles/sambaEnredo';
import { SAMBA_FUNK } from './styles/sambaFunk';
import type { StyleSource } from './types';

/** In display order. */
export const STYLE_SOURCES: StyleSource[] = [
  SAMBA_ENREDO,
  PAGODE,
  PARTIDO_ALTO,
  SAMBA_DE_RODA,
  CHORO,
  MAXIXE,
  BOSSA_NOVA,
  SAMBA_CANCAO,
  SAMBA_FUNK,
];
