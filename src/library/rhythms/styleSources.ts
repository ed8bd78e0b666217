import { ARRASTA_PE } from './styles/arrastaPe';
import { BAIAO } from './styles/baiao';
import { BOSSA_NOVA } from './styles/bossaNova';
import { CHORO } from './styles/choro';
import { COCO } from './styles/coco';
import { FORRO } from './styles/forro';
import { FREVO } from './styles/frevo';
import { MARCHA_RANCHO } from './styles/marchaRancho';
import { MARCHINHA } from './styles/marchinha';
import { MAXIXE } from './styles/maxixe';
import { PAGODE } from './styles/pagode';
import { PARTIDO_ALTO } from './styles/partidoAlto';
import { SAMBA_CANCAO } from './styles/sambaCancao';
import { SAMBA_DE_RODA } from './styles/sambaDeRoda';
import { SAMBA_ENREDO } from './styles/sambaEnredo';
import { SAMBA_FUNK } from './styles/sambaFunk';
import { XAXADO } from './styles/xaxado';
import { XOTE } from './styles/xote';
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
  BAIAO,
  XOTE,
  FORRO,
  XAXADO,
  ARRASTA_PE,
  COCO,
  MARCHINHA,
  FREVO,
  MARCHA_RANCHO,
];
