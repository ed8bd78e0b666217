import type { ReactElement } from 'react';
import { DRUM_CHANNEL } from '../../formats/midiFile';
import type { MidiScore } from '../../formats/midiImport/midiScore';
import {
  chooseSource,
  type ChannelSummary,
  type NoteSource,
} from '../../formats/midiImport/noteSource';
import { AppText } from '../controls/AppText';
import { ChipGroup } from '../editor/controls/ChipGroup';
import { useTranslation } from '../text/useTranslation';
import { colors } from '../theme';

const ALL_TRACKS = 'all';

interface SourceFieldsProps {
  score: MidiScore;
  channels: ChannelSummary[];
  source: NoteSource;
  onChange(source: NoteSource): void;
}

/** Shows the channel and the track only where the file leaves a choice or a doubt. */
export function SourceFields({
  score,
  channels,
  source,
  onChange,
}: SourceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const findChannel = (value: number): ChannelSummary | undefined =>
    channels.find(({ channel }) => channel === value);
  const hasDrumChannel = findChannel(DRUM_CHANNEL) !== undefined;
  const { trackIndices } = findChannel(source.channel)!;

  const color = colors.accent;
  const channelOptions = channels.map(({ channel }) => ({
    value: channel,
    label: t('importing.channelOption', { number: channel + 1 }),
    color,
  }));
  const trackOptions = trackIndices.map((index) => ({
    value: index,
    label: score.tracks[index]!.name || t('importing.trackOption', { number: index + 1 }),
    color,
  }));
  const allTracksOption = { value: ALL_TRACKS, label: t('importing.allTracks'), color } as const;

  return (
    <>
      {!hasDrumChannel && (
        <AppText variant="caption" color="textMuted">
          {t('importing.noDrumChannel')}
        </AppText>
      )}
      {(channels.length > 1 || !hasDrumChannel) && (
        <ChipGroup
          label={t('importing.channel')}
          options={channelOptions}
          value={source.channel}
          isWrapped
          onChange={(channel) => onChange(chooseSource(score, findChannel(channel)!))}
        />
      )}
      {trackIndices.length > 1 && (
        <ChipGroup<number | typeof ALL_TRACKS>
          label={t('importing.track')}
          options={score.hasIndependentTracks ? trackOptions : [allTracksOption, ...trackOptions]}
          value={source.trackIndex ?? ALL_TRACKS}
          onChange={(value) =>
            onChange({ ...source, trackIndex: value === ALL_TRACKS ? null : value })
          }
        />
      )}
    </>
  );
}
