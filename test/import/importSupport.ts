import { convertBar, type BarChoices } from '../../src/formats/midiImport/convertBar';
import { readDrumPart } from '../../src/formats/midiImport/drumPart';
import { readMidiScore } from '../../src/formats/midiImport/midiScore';
import {
  chooseChannel,
  chooseSource,
  listChannels,
  type NoteSource,
} from '../../src/formats/midiImport/noteSource';
import { formatSteps } from '../support/builders';
import { createMidiFile, type TimedEvent } from './midiBuilder';

type ImportChoices = Partial<BarChoices> & { source?: NoteSource };

/** Imports as the sheet does, with its defaults for all that `choices` omits. */
export function importFile(bytes: Uint8Array, choices: ImportChoices = {}) {
  const result = readMidiScore(bytes);
  if (!result.success) throw new Error(`Import failed: ${result.failure}`);
  const score = result.value;
  const source = choices.source ?? chooseSource(score, chooseChannel(score, listChannels(score)));
  const part = readDrumPart(score, source);
  const { barIndex = part.typicalBarIndex, stepsPerBar, soundChoices = {} } = choices;
  const conversion = convertBar(part, { barIndex, stepsPerBar, soundChoices });
  const rows = Object.fromEntries(
    conversion.groove.tracks.map((track) => [track.soundId, formatSteps(track)]),
  );
  return { ...conversion, rows, source, part, barNumber: part.bars[barIndex].number };
}

export function importEvents(events: TimedEvent[], choices: ImportChoices = {}) {
  return importFile(createMidiFile([events]), choices);
}
