import { getTicksPerBeat, MidiFileWriter } from '../../formats/midiFile';
import { encodeRhythmLayout } from '../../formats/midiImport/rhythmLayout';
import { getStrokeNote, type NoteMapId } from '../../midi/noteMap';
import { getBeatsPerBar } from '../../music/meter';
import { getBeatAtTime } from '../../music/timeline';
import type { Bar } from '../../music/transport/bar';
import { getPlanLayout, iterateBars, type ExportBar, type ExportPlan } from './exportPlan';
import type { ExportTask } from './exportTask';

export interface MidiSettings {
  noteMapId: NoteMapId;
  /** The markers of a song's intro and ending. With null, the file has no markers. */
  sectionNames: { intro: string; ending: string } | null;
}

export async function renderMidiFile(
  plan: ExportPlan,
  { noteMapId, sectionNames }: MidiSettings,
  task: ExportTask,
): Promise<Uint8Array> {
  const { durationSeconds } = getPlanLayout(plan);
  const writer = new MidiFileWriter();
  writer.addText(0, 'trackName', plan.song.name);

  let barTick = 0;
  let previous: ExportBar | undefined;
  for (const current of iterateBars(plan)) {
    const { bar, timeline, startBeat } = current;
    const { timeSig } = bar.rhythm;
    const isNewMeter = timeSig !== previous?.bar.rhythm.timeSig;
    if (isNewMeter) writer.addTimeSignature(barTick, timeSig);
    if (isNewMeter || timeline.bpm !== previous?.timeline.bpm) {
      writer.addTempo(barTick, timeline.bpm, timeSig);
    }
    if (sectionNames && bar.sectionBarIndex === 0) {
      writer.addText(barTick, 'marker', getMarkerText(bar, sectionNames));
    }
    if (bar.rhythm !== previous?.bar.rhythm) {
      const layoutText = encodeRhythmLayout(bar.rhythm, noteMapId, plan.inputs.settings);
      writer.addText(barTick, 'text', layoutText);
    }

    const ticksPerBeat = getTicksPerBeat(timeSig);
    for (const { time, rowSound, midiVelocity } of current.hits) {
      const tick = barTick + Math.round((getBeatAtTime(timeline, time) - startBeat) * ticksPerBeat);
      // Only the click has no `rowStroke`, and a plan has no click.
      writer.addNote(tick, getStrokeNote(rowSound.rowStroke!, noteMapId), midiVelocity);
    }
    barTick += getBeatsPerBar(timeSig) * ticksPerBeat;
    previous = current;
    task.reportProgress(current.endTime / durationSeconds);
    await task.yieldIfDue();
  }
  return writer.finishFile(barTick);
}

function getMarkerText(bar: Bar, sectionNames: NonNullable<MidiSettings['sectionNames']>): string {
  if (bar.section === 'intro' || bar.section === 'ending') return sectionNames[bar.section];
  return bar.song?.part.label || bar.rhythm.name;
}
