import type { CrashReporter, TransportBreadcrumb } from '../../ports/crashReporter';
import type { Notice } from '../notices/noticesSlice';
import type { AppStore, CommandDependencies, RootState } from '../rootReducer';
import { watchValues } from '../watchValues';

/** Records each change of the transport as a breadcrumb, and reports the player's errors. */
export function connectCrashReporter(store: AppStore, { services }: CommandDependencies): void {
  const { crashReporter } = services;
  if (!crashReporter) return;

  // The tempo is not watched, because one drag of its slider would displace every breadcrumb.
  watchValues(
    store,
    (state) => Object.values(describeTransport(state)),
    (state) =>
      crashReporter.addBreadcrumb({
        ...describeTransport(state),
        bpm: state.records.settings.bpm,
        timeMs: Date.now(),
      }),
  );

  let previousNotices: Notice[] = [];
  watchValues(
    store,
    ({ notices }) => [notices],
    ({ notices }) => {
      const raisedNotices = notices.filter((notice) => !previousNotices.includes(notice));
      previousNotices = notices;
      for (const notice of raisedNotices) reportAudioError(crashReporter, notice);
    },
  );
}

function describeTransport({ transport }: RootState): Omit<TransportBreadcrumb, 'bpm' | 'timeMs'> {
  const { state, isStarting, song, isFollowing } = transport.status;
  return { state: isStarting ? 'starting' : state, isSong: song !== null, isFollowing };
}

function reportAudioError(crashReporter: CrashReporter, notice: Notice): void {
  if (notice.type === 'sampleLoadFailed') {
    const error = createNamedError('SampleLoadError', `Cannot load sound ${notice.soundId}`);
    crashReporter.reportError(error, { source: 'audio', soundId: notice.soundId });
  } else if (notice.type === 'audioUnavailable') {
    const error = createNamedError('AudioUnavailableError', 'Cannot activate the audio output');
    crashReporter.reportError(error, { source: 'audio' });
  }
}

/** Scrubbing removes `message`, so `name` identifies the error in Sentry. */
function createNamedError(name: string, message: string): Error {
  return Object.assign(new Error(message), { name });
}
