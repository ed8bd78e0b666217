import type { LocalLinkSession } from '../../dev/link/localLinkSession';
import { getPulsePeriodMs } from '../../src/midi/message';
import { setGrid, setTimeSignature } from '../../src/music/edits/timingEdits';
import { removeRow } from '../../src/music/edits/rowEdits';
import { TIME_SIGNATURES } from '../../src/music/rhythm';
import * as documents from '../../src/state/editor/documentCommands';
import { applyEdit, tapStep, undoEdit } from '../../src/state/editor/editCommands';
import { assignPad, pressPad } from '../../src/state/pads/padCommands';
import { changeMixStrip } from '../../src/state/practice/mixCommands';
import { pickRhythm } from '../../src/state/rhythms/rhythmCommands';
import * as settings from '../../src/state/settings/settingsCommands';
import { addPart, deletePart, movePart } from '../../src/state/songs/partCommands';
import { addSong, deleteSong, pickSong } from '../../src/state/songs/songCommands';
import { recordsChanged } from '../../src/state/storage/recordsSlice';
import * as transport from '../../src/state/transport/transportCommands';
import { tabActivated } from '../../src/state/transport/transportSlice';
import { createRhythm, createTrack } from '../support/builders';
import type { createTestApp } from '../support/testApp';

/** Each row has its own instrument and no ornament, so two close hits of one sound are a fault. */
export const USER_RHYTHMS = [
  createRhythm({
    id: 'dense',
    tracks: ['caixa-hit', 'ganza-shake', 'agogo-low'].map((soundId) =>
      createTrack('3212'.repeat(4), { soundId, jamProbability: 1 }),
    ),
  }),
  createRhythm({ id: 'waltz', timeSig: '3/4', tracks: [createTrack('3.2.'.repeat(6))], tempo: 70 }),
  createRhythm({
    id: 'compound',
    timeSig: '6/8',
    tracks: [createTrack('3.'.repeat(12))],
    tempo: 180,
  }),
];

const TAB_NAMES = ['grooves', 'songs', 'pads', 'editor', 'settings'] as const;
const SWITCH_NAMES = [
  'midiOutOn',
  'soundModuleOn',
  'clickOn',
  'trainerOn',
  'silentBarsOn',
  'fillEveryChange',
] as const;
const CONTROL_NOTES = [36, 48, 50, 52, 55, 57, 60, 61, 62, 64];

/** Returns functions that each perform one kind of command, with random arguments. */
export function createRandomCommands(
  { store, output, midi }: ReturnType<typeof createTestApp>,
  link: LocalLinkSession,
  getRandom: () => number,
) {
  const { dispatch, getState } = store;
  const pickInteger = (min: number, max: number) => min + Math.floor(getRandom() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)];
  const sendBytes = (...bytes: number[]) => midi.playBytes(bytes, output.getHostTimeMs());
  const pickRhythmId = () => pickItem(USER_RHYTHMS).id;

  const withRhythm = (createCommand) => () => {
    const rhythm = getState().records.rhythms[pickRhythmId()];
    if (rhythm) dispatch(createCommand(rhythm));
  };
  const withSong = (createCommand) => () => {
    const song = pickItem(Object.values(getState().records.songs));
    if (song) dispatch(createCommand(song, pickItem(song.parts)?.id));
  };
  const withDocument = (createCommand) => () => {
    const rhythm = getState().editor.document?.rhythm;
    if (rhythm?.tracks.length) dispatch(createCommand(rhythm));
  };

  return {
    togglePlayback: () => dispatch(transport.togglePlayback()),
    startWithIntro: () => dispatch(transport.startWithIntro()),
    requestFill: () => dispatch(transport.requestFill()),
    requestEnding: () => dispatch(transport.requestEnding()),
    loopPart: () => dispatch(transport.setPartLooping(getRandom() < 0.5)),
    openTab: () => dispatch(tabActivated(pickItem(TAB_NAMES))),
    changeTempo: () => dispatch(settings.changeTempo(pickInteger(40, 240))),
    changeGroove: () =>
      dispatch(
        settings.changeSetting(pickItem(['swing', 'feel', 'jamLevel']), pickInteger(0, 100)),
      ),
    changeCountIn: () => dispatch(settings.changeSetting('countInBars', pickItem([0, 0, 0, 1]))),
    changeSwitch: () => dispatch(settings.changeSetting(pickItem(SWITCH_NAMES), getRandom() < 0.5)),
    changeMute: () => dispatch(changeMixStrip('caixa', { isMuted: getRandom() < 0.3 })),
    pickRhythm: withRhythm(pickRhythm),
    pressPad: () => dispatch(pressPad(pickInteger(0, 3))),
    assignPad: () =>
      dispatch(assignPad(pickInteger(0, 3), pickItem([null, pickRhythmId(), pickRhythmId()]))),

    addSong: () => Object.keys(getState().records.songs).length < 3 && dispatch(addSong('Song')),
    pickSong: withSong(({ id }) => pickSong(id)),
    playSong: withSong(({ id }, partId) => transport.playSong(id, partId)),
    addPart: withSong(({ id }) =>
      addPart(id, {
        rhythmId: pickRhythmId(),
        bars: pickInteger(1, 3),
        jamLevel: 50,
        fillEvery: 2,
        tempo: pickItem([undefined, 200]),
      }),
    ),
    movePart: withSong(({ id }, partId) => movePart(id, partId, 0)),
    deletePart: () => getRandom() < 0.5 && withSong(({ id }, partId) => deletePart(id, partId))(),
    deleteSong: () => getRandom() < 0.1 && withSong(({ id }) => deleteSong(id))(),

    editRhythm: withRhythm(documents.editRhythm),
    tapStep: withDocument(({ tracks, stepsPerBar }) =>
      tapStep(pickInteger(0, tracks.length - 1), pickInteger(0, stepsPerBar - 1)),
    ),
    changeMeter: withDocument(() =>
      applyEdit((rhythm) => setTimeSignature(rhythm, pickItem(TIME_SIGNATURES))),
    ),
    changeGrid: withDocument(() =>
      applyEdit((rhythm, { patternId }) => setGrid(rhythm, patternId, 24)),
    ),
    removeRow: withDocument(() => applyEdit((rhythm) => removeRow(rhythm, 0))),
    undoEdit: withDocument(undoEdit),
    saveDocument: withDocument(({ name }) => documents.saveDocument(name)),
    closeDocument: () => dispatch(documents.closeDocument()),
    deleteDocument: () => getRandom() < 0.3 && withDocument(documents.deleteDocument)(),
    restoreRhythm: () => {
      const value = pickItem(USER_RHYTHMS);
      dispatch(recordsChanged([{ collection: 'rhythms', id: value.id, value }]));
    },

    sendNote: () => sendBytes(0x90, pickItem(CONTROL_NOTES), pickInteger(0, 127)),
    sendProgram: () => sendBytes(0xc0, pickInteger(0, 14)),
    sendController: () => sendBytes(0xb0, pickItem([0, 7, 11, 32, 91]), pickInteger(0, 127)),
    sendRandomBytes: () => sendBytes(...Array.from({ length: 6 }, () => pickInteger(0, 255))),
    changeMidiMode: () => dispatch(settings.changeSetting('midiMode', pickItem(['notes', 'pc']))),
    changeChannel: () => dispatch(settings.changeSetting('midiOutChannel', pickInteger(1, 3))),
    changeClockMode: () => dispatch(settings.setMidiClockMode(pickItem(['off', 'send', 'follow']))),
    sendClockTransport: () =>
      sendBytes(...pickItem([[0xfa], [0xfb], [0xfc], [0xf2, pickInteger(0, 127), 0]])),
    sendClock: () => {
      const periodSeconds = getPulsePeriodMs(pickInteger(30, 300)) / 1000;
      for (let pulseCount = pickInteger(1, 30); pulseCount > 0; pulseCount--) {
        sendBytes(0xf8);
        output.advanceBy(periodSeconds);
      }
    },
    replugDevice: () => {
      midi.setPluggedIn(false);
      midi.setPluggedIn(true);
    },

    switchLink: () => dispatch(settings.setLinkEnabled(getRandom() < 0.5)),
    changePeers: () => (getRandom() < 0.45 ? link.addPeer() : link.removePeer()),
    changePeerTempo: () => link.setPeerTempo(pickInteger(20, 500)),

    interruptAudio: () => getRandom() < 0.2 && output.sendInterruption(),
    loseDevice: () => getRandom() < 0.2 && output.loseDevice(),
    stallThread: () => output.stallFor(pickItem([0.1, 0.3, 5]) * getRandom()),
  };
}
