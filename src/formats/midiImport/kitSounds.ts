/**
 * General MIDI percussion notes by sound id, with the extensions of General MIDI 2 and Roland's
 * kits: 22 and 26 are the hi-hat's edge, and 58, the vibraslap, is the floor tom's rim.
 */
const NOTES_BY_SOUND_ID: Record<string, number[]> = {
  'kick-hit': [35, 36],
  'snare-hit': [38],
  'snare-rimshot': [40],
  'snare-cross-stick': [37],
  'hihat-closed': [22, 42],
  'hihat-open': [26, 46],
  'hihat-pedal': [44],
  'rack-tom-high': [47, 48, 50],
  'floor-tom-low': [41, 43, 45, 58],
  'crash-hit': [49, 52, 55, 57],
  'ride-bow': [51, 59],
  'ride-bell': [53],
  'palmas-hit': [39],
  'pandeiro-couro-jingles': [54],
  'gongue-low': [56],
  'tamborim-couro-open': [60],
  'atabaque-le-open': [61],
  'atabaque-rumpi-slap': [62],
  'atabaque-rumpi-open': [63],
  'atabaque-rum-open': [64],
  'repinique-hit': [65],
  'repinique-edge': [66],
  'agogo-high': [67],
  'agogo-low': [68],
  'cabasa-rub': [69],
  'maraca-shake': [70],
  'apito-short': [71],
  'apito-long': [72],
  'reco-reco-short': [73],
  'reco-reco-long': [74],
  'clave-hit': [31, 75, 85],
  'caixeta-hit': [33, 76],
  'caixeta-low': [77],
  'cuica-high': [78],
  'cuica-low': [79],
  'triangulo-closed': [80],
  'triangulo-open': [34, 81],
  'ganza-shake': [82],
  'chocalho-shake': [83],
  'surdo-primeira-muted': [86],
  'surdo-primeira-open': [87],
};

const soundIdsByNote = new Map(
  Object.entries(NOTES_BY_SOUND_ID).flatMap(([soundId, noteNumbers]) =>
    noteNumbers.map((noteNumber) => [noteNumber, soundId] as const),
  ),
);

export function findKitSoundId(noteNumber: number): string | undefined {
  return soundIdsByNote.get(noteNumber);
}
