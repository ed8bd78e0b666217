import { isDeepStrictEqual } from 'node:util';
import { LocalLinkSession } from '../../dev/link/localLinkSession';
import type { MidiMessage } from '../../src/midi/message';
import { getKeyedRandom } from '../../src/music/random';
import { selectSyncMode } from '../../src/state/settings/settingsSelectors';
import { loadRecords } from '../../src/state/storage/loadRecords';
import { flushRecords } from '../../src/state/storage/storageCommands';
import { stopPlayback } from '../../src/state/transport/transportCommands';
import { listUnpairedNotes } from '../midi/midiApp';
import { createRhythmRecords } from '../support/builders';
import { flushPromises, SimulatedOutput } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';
import { createRandomCommands, USER_RHYTHMS } from './randomCommands';

/** Half of the shortest step that the session's rhythms can have, at 240 BPM. */
const MIN_HIT_GAP_SECONDS = 0.008;
/** A device that is lost without an event is noticed on the next tick. */
const MAX_TICK_SECONDS = 0.32;
const SOUNDING_COMMANDS = ['sendNote', 'sendRandomBytes', 'tapStep'];
const DELAYS_SECONDS = [0, 0.01, 0.05, 0.05, 0.2, 0.6];

type TimeSpan = [startTime: number, endTime: number];
type TestApp = ReturnType<typeof createTestApp>;

/** Runs random commands on the real store and player. It throws if the app does. */
export async function runRandomSession(seed: number, commandCount: number) {
  let randomCount = 0;
  const getRandom = () => getKeyedRandom(seed, randomCount++);
  // The app takes its jamming seed and its ids from here.
  Math.random = getRandom;
  const output = new SimulatedOutput();
  const link = new LocalLinkSession(() => 1000 + output.context.currentTime);
  const records = createRhythmRecords(...USER_RHYTHMS);
  const app = createTestApp(new MemoryStorage(records), { audio: output, link });
  const sentMessages: MidiMessage[] = [];
  app.midi.watchOutput((messages) => sentMessages.push(...messages));
  app.midi.setPluggedIn(true);
  const commands = Object.entries(createRandomCommands(app, link, getRandom));
  const faults: string[] = [];
  const uncheckedSpans: TimeSpan[] = [];

  for (let index = 0; index < commandCount; index++) {
    const [name, runCommand] = commands[Math.floor(getRandom() * commands.length)];
    const startTime = output.context.currentTime;
    const previousRun = getPlayer(app).scheduler.bars;
    const hadCloseHits = hasWrittenCloseHits(app);
    runCommand();
    await flushPromises();
    const delaySeconds = DELAYS_SECONDS[Math.floor(getRandom() * DELAYS_SECONDS.length)];
    output.advanceBy(delaySeconds);
    if (delaySeconds >= 0.05)
      faults.push(
        ...listFalseStates(app, delaySeconds).map((fault) => `${index} ${name}: ${fault}`),
      );

    // A restart and a played note each rightly add a hit beside a planned one.
    const addsHit =
      getPlayer(app).scheduler.bars !== previousRun || SOUNDING_COMMANDS.includes(name);
    if (addsHit || hadCloseHits || hasWrittenCloseHits(app))
      uncheckedSpans.push([startTime - 0.05, output.context.currentTime + 0.05]);
  }

  app.store.dispatch(stopPlayback());
  await output.activate();
  await getPlayer(app).notes.playSound('clave-hit', 100);
  output.advanceBy(5);
  app.store.dispatch(flushRecords());
  const hits = output.listPlayedHits();
  faults.push(...listDoubledHits(hits, uncheckedSpans));
  faults.push(...listUnpairedNotes(sentMessages).map((note) => `unpaired note ${note}`));
  if (output.liveSources.size > 0) faults.push(`${output.liveSources.size} voices remain`);
  if (
    !isDeepStrictEqual(
      copyAsJson(loadRecords(app.storage).records),
      copyAsJson(app.store.getState().records),
    )
  )
    faults.push('the stored records differ from the state');
  return { faults, hitCount: hits.length, messageCount: sentMessages.length };
}

/** Built-in rhythms have flams, and strong swing moves a sixteenth onto the triplet after it. */
function hasWrittenCloseHits({ playhead, store }: TestApp) {
  const rhythm = playhead.getPosition()?.bar.rhythm;
  return (
    rhythm?.builtIn || (rhythm?.stepsPerBar === 24 && store.getState().records.settings.swing > 50)
  );
}

function listFalseStates(app: TestApp, delaySeconds: number) {
  const state = app.store.getState();
  const { status } = state.transport;
  const position = getPlayer(app).scheduler.getPosition();
  const isPlaying = position !== null && position.bar.section !== 'audition';
  const now = app.output.context.currentTime;
  const hasQueuedVoice = [...app.output.liveSources].some((source: any) => source.startTime > now);
  // The screen is updated on each tick, so it may lag just after a bar line.
  const isSettled = isPlaying && (position.beat * 60) / position.timeline.bpm > 0.05;
  const checks = {
    'plays while shown as stopped': isPlaying && status.state === 'stopped',
    'has a queued voice while stopped': position === null && hasQueuedVoice,
    'shows playing without an output':
      status.state !== 'stopped' && !app.output.isActive() && delaySeconds > MAX_TICK_SECONDS,
    'shows playing long after the end':
      status.state !== 'stopped' && !getPlayer(app).scheduler.bars,
    'stays on Loading': status.isStarting,
    'shows another rhythm': isSettled && status.playingCue?.rhythmId !== position.bar.rhythm.id,
    'shows another tempo':
      isSettled && Math.abs(state.records.settings.bpm / position.timeline.bpm - 1) > 0.021,
    'follows with sync off': status.isFollowing && selectSyncMode(state) === 'off',
  };
  return Object.keys(checks).filter((fault) => checks[fault]);
}

function listDoubledHits(hits: { soundId: string; time: number }[], uncheckedSpans: TimeSpan[]) {
  const lastTimes = new Map<string, number>();
  return hits
    .filter(({ soundId, time }) => {
      const gapSeconds = time - (lastTimes.get(soundId) ?? -Infinity);
      lastTimes.set(soundId, time);
      return gapSeconds < MIN_HIT_GAP_SECONDS;
    })
    .filter(({ time }) => !uncheckedSpans.some(([start, end]) => time >= start && time <= end))
    .map(({ soundId, time }) => `${soundId} doubled at ${time.toFixed(3)} s`);
}

function getPlayer({ store }: TestApp): any {
  return store.dispatch((_dispatch, _getState, { player }) => player);
}

function copyAsJson(value: unknown) {
  return JSON.parse(JSON.stringify(value));
}
