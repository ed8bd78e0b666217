import { ACCENT, type Rhythm } from '../../music/rhythm';
import { chooseTempo } from '../../music/tempo';
import type { RhythmCue } from '../../music/transport/bar';
import type { TransportCommand } from '../../music/transport/commands';
import type { StartRequest } from '../../music/transport/start';
import { getMidiVelocity } from '../../music/velocity';
import type { Command } from '../rootReducer';
import { suggestTempo } from '../settings/settingsCommands';
import { createRestartRequest, createStartRequest, selectIsPlaying } from './transportSelectors';

export function togglePlayback(): Command {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      selectIsPlaying(state) ? stopPlayback() : startPlayback(createStartRequest(state, false)),
    );
  };
}

export function stopPlayback(): Command {
  return (_dispatch, _getState, { player }) => player.stop();
}

/** Has no effect while playing. */
export function startWithIntro(): Command {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectIsPlaying(state)) dispatch(startPlayback(createStartRequest(state, true)));
  };
}

export function startOrEnd(): Command {
  return (dispatch, getState) =>
    dispatch(selectIsPlaying(getState()) ? requestEnding() : startWithIntro());
}

/** Starts at `partId`, or at the beginning without one. It replaces whatever is playing. */
export function playSong(songId: string, partId?: string): Command {
  return startPlayback({ type: 'song', songId, partId });
}

/** Plays one bar while the transport stays stopped. Has no effect while playing. */
export function auditionRhythm(rhythmId: string): Command {
  return (dispatch, getState) => {
    if (selectIsPlaying(getState())) return;
    dispatch(
      startPlayback({ type: 'rhythm', cue: { rhythmId, padIndex: null }, section: 'audition' }),
    );
  };
}

export function auditionSound(soundId: string, stepVelocity: number = ACCENT): Command {
  return (_dispatch, _getState, { player }) => {
    void player.notes.playSound(soundId, getMidiVelocity(stepVelocity, false));
  };
}

/** Switches at the next bar line. */
export function switchRhythm(cue: RhythmCue, withFill = false): Command {
  return (dispatch, getState) => {
    const { isStarting } = getState().transport.status;
    if (isStarting) dispatch(startPlayback({ type: 'rhythm', cue, section: 'groove' }));
    else dispatch(sendCommand({ type: 'switch', cue, withFill }));
  };
}

export function requestFill(): Command {
  return sendCommand({ type: 'fill' });
}

export function requestEnding(): Command {
  return sendCommand({ type: 'end' });
}

/** Repeats the song part that is playing until called with false. */
export function setPartLooping(isLooping: boolean): Command {
  return sendCommand({ type: 'loopPart', isLooping });
}

/** Moves the tempo into the rhythm's range. */
export function applyRhythmTempo(rhythm: Rhythm): Command {
  return (dispatch, getState) =>
    dispatch(suggestTempo(chooseTempo(rhythm, getState().records.settings.bpm)));
}

/** Starts at the position of the external clock, as MIDI Start and Continue ask. */
export function joinTempoSource(): Command {
  return (_dispatch, getState, { player }) =>
    void player.start(createRestartRequest(getState()), true);
}

export function startPlayback(request: StartRequest): Command {
  return (_dispatch, _getState, { player }) => void player.start(request);
}

function sendCommand(command: TransportCommand): Command {
  return (_dispatch, _getState, { player }) => player.sendCommand(command);
}
