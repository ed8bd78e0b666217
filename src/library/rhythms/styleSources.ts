import { AFRO_SAMBA } from './styles/afroSamba';
import { ARRASTA_PE } from './styles/arrastaPe';
import { BAIAO } from './styles/baiao';
import { BARRAVENTO } from './styles/barravento';
import { BOSSA_NOVA } from './styles/bossaNova';
import { BUMBA_MEU_BOI } from './styles/bumbaMeuBoi';
import { CABOCLINHO } from './styles/caboclinho';
import { CABULA } from './styles/cabula';
import { CALANGO } from './styles/calango';
import { CAPOEIRA_ANGOLA } from './styles/capoeiraAngola';
import { CAPOEIRA_SAO_BENTO } from './styles/capoeiraSaoBento';
import { CARIMBO } from './styles/carimbo';
import { CHORO } from './styles/choro';
import { CIRANDA } from './styles/ciranda';
import { COCO } from './styles/coco';
import { CONGO_DE_OURO } from './styles/congoDeOuro';
import { FORRO } from './styles/forro';
import { FREVO } from './styles/frevo';
import { GUARANIA } from './styles/guarania';
import { IJEXA } from './styles/ijexa';
import { JONGO } from './styles/jongo';
import { MACULELE } from './styles/maculele';
import { MARACATU } from './styles/maracatu';
import { MARCHA_RANCHO } from './styles/marchaRancho';
import { MARCHINHA } from './styles/marchinha';
import { MAXIXE } from './styles/maxixe';
import { PAGODE } from './styles/pagode';
import { PARTIDO_ALTO } from './styles/partidoAlto';
import { SAMBA_CANCAO } from './styles/sambaCancao';
import { SAMBA_DE_RODA } from './styles/sambaDeRoda';
import { SAMBA_ENREDO } from './styles/sambaEnredo';
import { SAMBA_FUNK } from './styles/sambaFunk';
import { SAMBA_REGGAE } from './styles/sambaReggae';
import { VALSA } from './styles/valsa';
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
  SAMBA_REGGAE,
  IJEXA,
  MARACATU,
  AFRO_SAMBA,
  CAPOEIRA_ANGOLA,
  CAPOEIRA_SAO_BENTO,
  MACULELE,
  CONGO_DE_OURO,
  CABULA,
  BARRAVENTO,
  JONGO,
  MARCHINHA,
  FREVO,
  MARCHA_RANCHO,
  CARIMBO,
  CIRANDA,
  BUMBA_MEU_BOI,
  CALANGO,
  CABOCLINHO,
  VALSA,
  GUARANIA,
];
