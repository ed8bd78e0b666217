import type { LinkSession } from '../../../src/ports/linkSession';
import { setLinkEnabled } from '../../../src/state/settings/settingsCommands';
import { stopPlayback, togglePlayback } from '../../../src/state/transport/transportCommands';
import { createRhythm, createSong, createTrack } from '../../support/builders';
import { flushPromises, type SimulatedOutput } from '../../support/simulatedOutput';
import { createTestApp, MemoryStorage } from '../../support/testApp';

/** Each rhythm has one hit, on its downbeat. The song's parts are at 80 and 160 BPM. */
const RECORDS = {
  'rhythms/rhythm-a': createRhythm({ tracks: [createTrack('3... .... .... ....')] }),
  'rhythms/waltz': createRhythm({
    id: 'waltz',
    timeSig: '3/4',
    tracks: [createTrack('3....... ........ ........')],
  }),
  'songs/song-a': createSong([{ bars: 2 }, { bars: 2, tempo: 160 }], { tempo: 80 }),
  'settings/rhythmId': 'rhythm-a',
  'settings/bpm': 100,
};

/** The app's real store and player, at 100 BPM in 4/4 with Link off unless `records` differs. */
export function createLinkApp<Output extends SimulatedOutput>(
  link: LinkSession,
  output: Output,
  records: Record<string, unknown> = {},
) {
  const storage = new MemoryStorage({ ...RECORDS, ...records });
  const { store } = createTestApp(storage, { link, audio: output });
  return {
    store,
    output,
    getBpm: () => store.getState().records.settings.bpm,
    isFollowing: () => store.getState().transport.status.isFollowing,
    async switchLink(isEnabled: boolean) {
      store.dispatch(setLinkEnabled(isEnabled));
      await flushPromises();
    },
    async play(command = togglePlayback()) {
      store.dispatch(command);
      await flushPromises();
    },
    /** Stops, and returns the audio-clock time of every hit that sounded. */
    stopAndListHitTimes() {
      store.dispatch(stopPlayback());
      output.advanceBy(2);
      return output.listPlayedHits().map(({ time }) => time);
    },
  };
}

export function listIntervals(times: number[]) {
  return times.slice(1).map((time, index) => time - times[index]!);
}

export function getMaxError(values: number[], expected: number) {
  if (values.length === 0) throw new Error('values is empty');
  return Math.max(...values.map((value) => Math.abs(value - expected)));
}
