export interface RowDefinition {
  instrumentId: string;
  /**
   * Stroke name by notation letter. `x` is the row's default stroke. `g` (ghost note) and `!`
   * (unison accent) fall back to it.
   */
  strokes: { x: string } & Record<string, string>;
}

type StrokeMap = RowDefinition['strokes'];

const HIT: StrokeMap = { x: 'hit' };
const BASS_DRUM: StrokeMap = { x: 'open', o: 'open', m: 'muted', g: 'muted' };
const HAND_DRUM: StrokeMap = { ...BASS_DRUM, s: 'slap' };
const OPEN_AND_SLAP: StrokeMap = { x: 'open', o: 'open', s: 'slap', g: 'slap' };
const ALFAIA: StrokeMap = { x: 'hit', o: 'hit', m: 'muted' };
const SNARE: StrokeMap = { x: 'hit', a: 'rimshot', z: 'buzz' };
const BRUSH: StrokeMap = { x: 'brush-tap', w: 'brush-sweep' };
const TWO_TONE: StrokeMap = { x: 'low', l: 'low', h: 'high' };
const CLOSED_AND_OPEN: StrokeMap = { x: 'closed', m: 'closed', o: 'open', '!': 'open' };
const SHAKER: StrokeMap = { x: 'shake', t: 'back', g: 'back' };
const CABASA: StrokeMap = { x: 'rub', s: 'hit', '!': 'hit' };
const SHORT_AND_LONG: StrokeMap = { x: 'short', w: 'long' };
const BERIMBAU: StrokeMap = { x: 'open', l: 'open', h: 'stopped', z: 'buzz', g: 'buzz' };
const PANDEIRO: StrokeMap = {
  x: 'jingles',
  t: 'heel',
  o: 'thumb',
  m: 'muted',
  s: 'slap',
  '!': 'slap',
};

function defineRow(instrumentId: string, strokes: StrokeMap): RowDefinition {
  return { instrumentId, strokes };
}

/** Every row name of the notation. Two names share an instrument where it has two parts. */
export const ROW_DEFINITIONS: Record<string, RowDefinition> = {
  primeira: defineRow('surdo-primeira', { ...BASS_DRUM, k: 'rim' }),
  segunda: defineRow('surdo-segunda', BASS_DRUM),
  terceira: defineRow('surdo-terceira', BASS_DRUM),
  tanta: defineRow('tanta', { ...HAND_DRUM, k: 'shell' }),
  zabumba: defineRow('zabumba', BASS_DRUM),
  bacalhau: defineRow('zabumba', { x: 'bacalhau', k: 'rim' }),
  alfaia: defineRow('alfaia', { ...ALFAIA, k: 'rim' }),
  meiao: defineRow('alfaia-meiao', ALFAIA),
  bombo: defineRow('bombo', { ...BASS_DRUM, k: 'rim' }),
  pandeirao: defineRow('pandeirao', OPEN_AND_SLAP),
  curimbo: defineRow('curimbo-grave', HAND_DRUM),

  pandeiro: defineRow('pandeiro-couro', { ...PANDEIRO, z: 'shake' }),
  'pandeiro-nylon': defineRow('pandeiro-nylon', PANDEIRO),
  'repique-de-mao': defineRow('repique-de-mao', { ...HAND_DRUM, k: 'shell' }),
  repinique: defineRow('repinique', { ...SNARE, t: 'edge', k: 'rim', o: 'hand', s: 'slap' }),
  'repique-varetas': defineRow('repinique', { x: 'whip' }),
  caixa: defineRow('caixa', SNARE),
  tarol: defineRow('tarol', { ...SNARE, a: 'rim' }),
  vassourinha: defineRow('caixa-vassourinha', BRUSH),
  tamborim: defineRow('tamborim-nylon', { x: 'hit', m: 'muted', t: 'back', g: 'finger' }),
  'tamborim-couro': defineRow('tamborim-couro', { x: 'hit', o: 'open', g: 'finger' }),
  rum: defineRow('atabaque-rum', { ...HAND_DRUM, b: 'bass' }),
  rumpi: defineRow('atabaque-rumpi', { ...HAND_DRUM, v: 'stick' }),
  le: defineRow('atabaque-le', { ...HAND_DRUM, v: 'stick' }),
  timbal: defineRow('timbal', { ...HAND_DRUM, b: 'bass' }),
  'curimbo-agudo': defineRow('curimbo-agudo', OPEN_AND_SLAP),
  'curimbo-paus': defineRow('curimbo-agudo', { x: 'shell' }),

  agogo: defineRow('agogo', TWO_TONE),
  ga: defineRow('agogo-ferro', TWO_TONE),
  gongue: defineRow('gongue', TWO_TONE),
  triangulo: defineRow('triangulo', CLOSED_AND_OPEN),
  pratos: defineRow('pratos', CLOSED_AND_OPEN),
  'prato-e-faca': defineRow('prato-e-faca', { ...SHORT_AND_LONG, k: 'hit', '!': 'hit' }),
  apito: defineRow('apito', { ...SHORT_AND_LONG, l: 'low' }),

  ganza: defineRow('ganza', SHAKER),
  shaker: defineRow('shaker', SHAKER),
  chocalho: defineRow('chocalho', SHAKER),
  caxixi: defineRow('caxixi', SHAKER),
  'caxixi-grande': defineRow('caxixi-grande', SHAKER),
  maraca: defineRow('maraca', SHAKER),
  xequere: defineRow('xequere', { ...SHAKER, b: 'bass' }),
  cabasa: defineRow('cabasa', CABASA),
  afoxe: defineRow('afoxe', CABASA),

  cuica: defineRow('cuica', TWO_TONE),
  'tambor-onca': defineRow('tambor-onca', { x: 'low', l: 'low' }),
  gunga: defineRow('berimbau-gunga', BERIMBAU),
  medio: defineRow('berimbau-medio', BERIMBAU),
  viola: defineRow('berimbau-viola', BERIMBAU),
  'reco-reco': defineRow('reco-reco', SHORT_AND_LONG),
  'reco-reco-mola': defineRow('reco-reco-mola', SHORT_AND_LONG),
  palmas: defineRow('palmas', { x: 'hit', l: 'cupped' }),
  'palmas-roda': defineRow('palmas-roda', HIT),
  castanha: defineRow('agogo-castanha', TWO_TONE),
  caixeta: defineRow('caixeta', { x: 'hit', l: 'low' }),
  grimas: defineRow('grimas', { x: 'hit', l: 'low' }),
  tamancos: defineRow('tamancos', { x: 'hit', t: 'heel', g: 'heel' }),
  matraca: defineRow('matraca', HIT),
  'matraca-grave': defineRow('matraca', { x: 'low' }),
  preaca: defineRow('preaca', HIT),

  kick: defineRow('kick', HIT),
  snare: defineRow('snare', { ...SNARE, k: 'cross-stick' }),
  'cross-stick': defineRow('snare', { x: 'cross-stick' }),
  hihat: defineRow('hihat', { x: 'closed', o: 'open' }),
  pedal: defineRow('hihat', { x: 'pedal' }),
  ride: defineRow('ride', { x: 'bow', c: 'bell' }),
  crash: defineRow('crash', HIT),
  tom: defineRow('rack-tom', { x: 'high' }),
  floor: defineRow('floor-tom', { x: 'low' }),
  'brush-kick': defineRow('brush-kick', HIT),
  'brush-snare': defineRow('brush-snare', { ...BRUSH, s: 'slap' }),
  'brush-hihat': defineRow('brush-hihat', { x: 'closed', o: 'open' }),
  'brush-ride': defineRow('brush-ride', { x: 'bow' }),
  'brush-tom': defineRow('brush-rack-tom', { x: 'high' }),
  'brush-floor': defineRow('brush-floor-tom', { x: 'low' }),
};
