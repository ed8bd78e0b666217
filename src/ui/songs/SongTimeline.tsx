import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Song } from '../../music/song';
import { getElapsedSeconds, type SongLayout } from '../../music/songLayout';
import { AppText } from '../controls/AppText';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { useWindowLayout } from '../useWindowLayout';
import { describeSong, formatDuration } from './songDisplay';
import { SongStrip } from './SongStrip';
import { useSongLayout } from './useSongLayout';

export function SongTimeline({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const layout = useSongLayout(song);
  if (layout.segments.length === 0) {
    return (
      <AppText variant="caption" color="danger" style={styles.container}>
        {t('songs.allPartsMissing')}
      </AppText>
    );
  }
  return (
    <View role="group" aria-label={t('songs.timeline')} style={styles.container}>
      <SongStrip song={song} layout={layout} height={isShort ? 20 : 32} />
      <View style={styles.labels}>
        <ElapsedTime songId={song.id} layout={layout} />
        <AppText variant="caption" color="textMuted">
          {describeSong(layout, song.tempo, t)}
        </AppText>
      </View>
    </View>
  );
}

function ElapsedTime({ songId, layout }: { songId: string; layout: SongLayout }): ReactElement {
  const { t } = useTranslation();
  const text = usePlayhead(({ bar, stepIndex }) => {
    if (bar.song?.songId !== songId) return null;
    const seconds = getElapsedSeconds(layout, bar, stepIndex);
    if (seconds !== null) return formatDuration(Math.floor(seconds));
    return bar.section === 'ending' ? t('transport.ending') : null;
  });
  return (
    <AppText variant="caption" color={text === null ? 'textMuted' : 'text'}>
      {text ?? formatDuration(0)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
