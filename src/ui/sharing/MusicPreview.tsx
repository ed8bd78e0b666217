import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBuiltInRhythm } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import { getOrderedParts, type Song } from '../../music/song';
import { getSongLayout } from '../../music/songLayout';
import { AppText } from '../controls/AppText';
import { describeRhythm } from '../rhythm/describeRhythm';
import { InstrumentChips } from '../rhythm/InstrumentChips';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { describePart, describeSong, getPartTitle } from '../songs/songDisplay';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

const MAX_LISTED_PART_COUNT = 24;
const RHYTHM_WHEEL_SIZE = 104;
const PART_WHEEL_SIZE = 44;

export function RhythmPreview({ rhythm }: { rhythm: Rhythm }): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <RhythmWheel rhythm={rhythm} size={RHYTHM_WHEEL_SIZE} hasCursor />
        <View style={styles.labels}>
          <AppText variant="heading">{rhythm.name}</AppText>
          <AppText color="textMuted">{describeRhythm(rhythm)}</AppText>
        </View>
      </View>
      <InstrumentChips soundIds={rhythm.tracks.map(({ soundId }) => soundId)} />
    </>
  );
}

interface SongPreviewProps {
  song: Song;
  /** The song's user rhythms, by id. */
  rhythms: Record<string, Rhythm>;
}

export function SongPreview({ song, rhythms }: SongPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [bpm] = useSetting('bpm');
  const findRhythm = (id: string): Rhythm | undefined => rhythms[id] ?? findBuiltInRhythm(id);
  const parts = getOrderedParts(song);
  const omittedCount = parts.length - MAX_LISTED_PART_COUNT;
  return (
    // Focusable, so that the keyboard can scroll a long list of parts.
    <View role="group" aria-label={song.name} tabIndex={0} style={styles.song}>
      <AppText variant="heading">{song.name}</AppText>
      <AppText color="textMuted">
        {describeSong(getSongLayout(song, findRhythm, bpm), song.tempo, t)}
      </AppText>
      {parts.slice(0, MAX_LISTED_PART_COUNT).map((part) => {
        const rhythm = findRhythm(part.rhythmId);
        return (
          <View key={part.id} accessible style={styles.row}>
            {rhythm && <RhythmWheel rhythm={rhythm} size={PART_WHEEL_SIZE} />}
            <View style={styles.labels}>
              <AppText variant="label">{getPartTitle(part, rhythm, t)}</AppText>
              <AppText variant="caption" color="textMuted">
                {describePart(part, t)}
              </AppText>
            </View>
          </View>
        );
      })}
      {omittedCount > 0 && (
        <AppText color="textMuted">
          {t('sharing.preview.moreParts', { count: omittedCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  song: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
});
