import { describe, expect, test } from 'vitest';
import { changeMixStrip, resetMix, setStripSolo } from '../../src/state/practice/mixCommands';
import { pickRhythm } from '../../src/state/rhythms/rhythmCommands';
import { createRhythm, createTrack } from '../support/builders';
import { flushPromises } from '../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../support/testApp';
import { startTestPlayer } from '../support/testPlayer';
import { togglePlayback } from '../../src/state/transport/transportCommands';

const DOWNBEAT = '3... .... .... ....';
const ONE_HIT = createRhythm({ tracks: [createTrack(DOWNBEAT)] });

function createEnsemble(id: string, ...soundIds: string[]) {
  return createRhythm({
    id,
    tracks: soundIds.map((soundId) => createTrack(DOWNBEAT, { soundId })),
  });
}

async function listHits(practice, endTime: number, bpm = 120) {
  const { stopAt } = await startTestPlayer(ONE_HIT, { practice, bpm });
  return stopAt(endTime).map(({ soundId, time }) => [soundId, Number(time.toFixed(3))]);
}

describe('the mixer', () => {
  const CHORO = createEnsemble('choro-a', 'pandeiro-couro-thumb', 'caixa-hit');
  const PAGODE = createEnsemble('pagode-a', 'pandeiro-nylon-thumb', 'tanta-open');

  /** Applies `commands`, and returns the hits of one bar of `rhythm`. */
  async function auditionRhythm(rhythm, ...commands) {
    const { store, output } = createTestApp(
      new MemoryStorage({ [`rhythms/${rhythm.id}`]: rhythm }),
    );
    for (const command of [...commands, pickRhythm(rhythm)]) store.dispatch(command);
    await flushPromises();
    output.advanceBy(3);
    return output.listPlayedHits();
  }
  const MUTE_PANDEIRO = changeMixStrip('pandeiro-nylon', { isMuted: true });

  test('one mute silences both builds of the pandeiro, in any rhythm', async () => {
    expect(await auditionRhythm(CHORO, MUTE_PANDEIRO)).toMatchObject([{ soundId: 'caixa-hit' }]);
    expect(await auditionRhythm(PAGODE, MUTE_PANDEIRO)).toMatchObject([{ soundId: 'tanta-open' }]);
  });

  test('a solo silences the other instruments', async () => {
    expect(await auditionRhythm(CHORO, setStripSolo('caixa', true))).toMatchObject([
      { soundId: 'caixa-hit' },
    ]);
  });

  test('a solo does not silence a rhythm without that instrument', async () => {
    expect(await auditionRhythm(PAGODE, setStripSolo('caixa', true))).toHaveLength(2);
  });

  test('level and pan apply to the voice', async () => {
    const [plain] = await auditionRhythm(ONE_HIT);
    const [mixed] = await auditionRhythm(
      ONE_HIT,
      changeMixStrip('caixa', { levelDb: -20, pan: -1 }),
    );
    expect(mixed.voice.gain.value).toBeCloseTo(plain.voice.gain.value / 10);
    expect(mixed.voice.pan).toBe(-1);
  });

  test('a reset brings every instrument back', async () => {
    expect(
      await auditionRhythm(CHORO, MUTE_PANDEIRO, setStripSolo('caixa', true), resetMix()),
    ).toHaveLength(2);
  });

  test('a mute during playback removes the hits that are already queued', async () => {
    const storage = new MemoryStorage({
      'rhythms/rhythm-a': createRhythm(),
      'settings/rhythmId': 'rhythm-a',
    });
    const { store, output } = createTestApp(storage);
    store.dispatch(togglePlayback());
    await flushPromises();
    output.advanceBy(0.95);
    store.dispatch(changeMixStrip('caixa', { isMuted: true }));
    output.advanceBy(5);
    expect(output.listPlayedHits()).toHaveLength(2);
  });
});

test('the click marks each beat, with another sound on the downbeat', async () => {
  const clicks = (await listHits({ hasClick: true }, 2.1)).filter(([id]) => id !== 'caixa-hit');
  expect(clicks).toEqual([
    ['caixeta-hit', 0],
    ['caixeta-low', 0.5],
    ['caixeta-low', 1],
    ['caixeta-low', 1.5],
    ['caixeta-hit', 2],
  ]);
});

test('a count-in clicks for a bar before the rhythm starts', async () => {
  expect(await listHits({ countInBars: 1 }, 3.9)).toEqual([
    ['caixeta-hit', 0],
    ['caixeta-low', 0.5],
    ['caixeta-low', 1],
    ['caixeta-low', 1.5],
    ['caixa-hit', 2],
  ]);
});

test('the playhead counts the beats of the count-in down', async () => {
  const { player, output } = await startTestPlayer(ONE_HIT, { practice: { countInBars: 1 } });
  const counts = [0.25, 0.75, 1.25, 1.75, 2.25].map((time) => {
    output.advanceClock(time);
    return player.playhead.getPosition()?.beatsUntilStart;
  });
  expect(counts).toEqual([4, 3, 2, 1, 0]);
});

test.each([
  ['up', 60, 110, [60, 60, 80, 80, 100, 100, 110, 110, 110]],
  ['down', 120, 90, [120, 120, 100, 100, 90, 90, 90, 90, 90]],
])(
  'the trainer moves %s every two bars, and stays at its target',
  async (_, bpm, targetBpm, expected) => {
    const trainer = { stepBpm: 20, intervalBars: 2, targetBpm };
    const times = (await listHits({ trainer }, 30, bpm)).map(([, time]) => time as number);
    const barTempos = expected.map((_, index) =>
      Math.round(240 / (times[index + 1] - times[index])),
    );
    expect(barTempos).toEqual(expected);
  },
);

test("the transport reports the trainer's tempo", async () => {
  const trainer = { stepBpm: 5, intervalBars: 1, targetBpm: 200 };
  const { output, statuses } = await startTestPlayer(ONE_HIT, { practice: { trainer } });
  output.advanceBy(2.1);
  expect(statuses.at(-1)?.bpm).toBe(125);
});

test('silent bars leave out the click too, and the rhythm returns in time', async () => {
  const silentBars = { audibleBarCount: 1, silentBarCount: 2 };
  const times = (await listHits({ silentBars, hasClick: true }, 6.1)).map(([, time]) => time);
  expect([...new Set(times)]).toEqual([0, 0.5, 1, 1.5, 6]);
});
