import { getBeatsPerBar } from '../meter';
import type { Bar, RhythmCue } from './bar';

export type TransportCommand =
  | { type: 'fill' }
  | { type: 'end' }
  | { type: 'switch'; cue: RhythmCue; withFill: boolean }
  | { type: 'loopPart'; isLooping: boolean };

/** Applies a command that arrives `beat` beats into `bar`. */
export function applyCommand(bar: Bar, command: TransportCommand, beat: number): Bar {
  if (bar.section === 'audition') return bar;
  switch (command.type) {
    case 'fill':
      return requestFill(bar, beat);
    case 'end':
      return queueEnding(bar);
    case 'switch':
      return queueSwitch(bar, command.cue, command.withFill, beat);
    case 'loopPart':
      return { ...bar, song: bar.song && { ...bar.song, isLooping: command.isLooping } };
  }
}

function requestFill(bar: Bar, beat: number): Bar {
  if (bar.section !== 'groove') return bar;
  const isLastBeat = getBeatsPerBar(bar.rhythm.timeSig) - beat < 1;
  const isNextBarReserved = bar.queuedCue !== null || bar.isEndingQueued;
  return isLastBeat && !isNextBarReserved ? { ...bar, isFillQueued: true } : startFill(bar, beat);
}

function startFill(bar: Bar, beat: number): Bar {
  return { ...bar, fillStartBeat: bar.fillStartBeat ?? beat, isFillQueued: false };
}

function queueEnding(bar: Bar): Bar {
  return { ...bar, isEndingQueued: bar.section !== 'ending', isFillQueued: false, queuedCue: null };
}

function queueSwitch(bar: Bar, cue: RhythmCue, withFill: boolean, beat: number): Bar {
  // Selecting what is already playing cancels a queued switch or ending.
  if (isCuePlaying(bar, cue)) return { ...bar, queuedCue: null, isEndingQueued: false };
  const switching = { ...bar, queuedCue: cue, isEndingQueued: false };
  const playsFill = bar.section === 'groove' && (withFill || bar.isFillQueued);
  return playsFill ? startFill(switching, beat) : switching;
}

function isCuePlaying(bar: Bar, cue: RhythmCue): boolean {
  if (bar.song || bar.section === 'ending') return false;
  return bar.rhythm.id === cue.rhythmId && bar.padIndex === cue.padIndex;
}
