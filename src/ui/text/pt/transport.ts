import type { transport as en } from '../en/transport';
import type { Translation } from '../translation';

export const transport: Translation<typeof en> = {
  label: 'Controles de reprodução',
  play: 'Tocar',
  stop: 'Parar',
  loading: 'Carregando…',
  bar: 'Comp. {{number}}',
  intro: 'Intro',
  ending: 'Final',
  startsIn: 'Em {{count}}',
  tempo: 'Andamento',
  bpm: 'BPM',
  slower: 'Mais lento',
  faster: 'Mais rápido',
  setTempo: 'Definir',
  tapTempo: 'Bater o tempo',
  invalidTempo: 'Digite um número de {{min}} a {{max}}',
  tempoLock: 'Travar andamento',
  tempoLockDetail: 'Mantém este andamento quando você escolhe outro ritmo.',
  jazzChartTempo: '{{bpm}} = {{doubledBpm}} na partitura de jazz',
};
