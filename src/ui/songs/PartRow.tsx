import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Rhythm } from '../../music/rhythm';
import type { Part } from '../../music/song';
import { findPart } from '../../music/songEdits';
import { findPartIndex } from '../../music/transport/songOrder';
import { selectRhythm } from '../../state/rhythms/rhythmSelectors';
import type { RootState } from '../../state/rootReducer';
import { selectPlayingPartId, selectSong } from '../../state/songs/songSelectors';
import { playSong } from '../../state/transport/transportCommands';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { getPartColor } from './partColors';
import type { PartDialog } from './PartDialogs';
import type { ReorderableRowProps } from './ReorderableList';
import { RowCard } from './RowCard';
import { describePart, getPartTitle } from './songDisplay';
import { SwipeToDelete } from './SwipeToDelete';

interface PartRowProps extends ReorderableRowProps {
  songId: string;
  isSelected: boolean;
  onSelect(partId: string): void;
  onOpenDialog(dialog: PartDialog): void;
}

interface PartRowState {
  part: Part;
  rhythm: Rhythm | undefined;
  /** Position in the song, from 1. */
  number: number;
  color: string;
  isPlaying: boolean;
}

export const PartRow = memo(function PartRow({
  id: partId,
  songId,
  onSelect,
  onOpenDialog,
  ...cardProps
}: PartRowProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const row = useAppSelector((state) => selectRowState(state, songId, partId), shallowEqual);
  if (!row) return null;
  const { part, rhythm, number, color, isPlaying } = row;

  const picture = rhythm ? (
    <Touchable
      aria-label={t('songs.part.start', { number })}
      onPress={() => dispatch(playSong(songId, partId))}
      onLongPress={cardProps.onDragStart}
      style={styles.picture}
    >
      <RhythmWheel rhythm={rhythm} size={TOUCH_TARGET_SIZE} hasCursor={isPlaying} />
      {!isPlaying && (
        <View style={styles.playBadge}>
          <Play size={9} color={colors.text} fill={colors.text} />
        </View>
      )}
    </Touchable>
  ) : (
    <View style={styles.picture}>
      <TriangleAlert size={22} color={colors.danger} />
    </View>
  );

  return (
    <SwipeToDelete
      isEnabled={!cardProps.isDragging}
      onSwipe={() => onOpenDialog({ type: 'delete', partId })}
    >
      <RowCard
        {...cardProps}
        isPlaying={isPlaying}
        menuLabel={t('songs.part.menu', { number })}
        onPress={() => onSelect(partId)}
        onDoublePress={() => onOpenDialog({ type: 'edit', partId })}
        onOpenMenu={() => onOpenDialog({ type: 'menu', partId })}
        leading={
          <>
            <View style={[styles.stripe, { backgroundColor: rhythm ? color : colors.border }]} />
            {picture}
          </>
        }
        trailing={isPlaying && <PartProgress barCount={part.bars} />}
      >
        <AppText variant="strong" color={rhythm ? 'text' : 'danger'} numberOfLines={1}>
          {getPartTitle(part, rhythm, t)}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {describePart(part, t)}
        </AppText>
      </RowCard>
    </SwipeToDelete>
  );
});

function PartProgress({ barCount }: { barCount: number }): ReactElement {
  const { t } = useTranslation();
  const isLooping = useAppSelector((state) => state.transport.status.song?.isLooping);
  const text = usePlayhead(({ bar: { section, sectionBarIndex } }) =>
    section === 'intro' || section === 'ending'
      ? t(`transport.${section}`)
      : `${Math.min(sectionBarIndex + 1, barCount)}/${barCount}`,
  );
  return (
    <View style={styles.progress}>
      <AppText variant="strong" color="accent">
        {text}
      </AppText>
      {isLooping && <Repeat size={14} color={colors.accent} />}
    </View>
  );
}

function selectRowState(state: RootState, songId: string, partId: string): PartRowState | null {
  const song = selectSong(state, songId);
  const part = song && findPart(song, partId);
  if (!song || !part) return null;
  return {
    part,
    rhythm: selectRhythm(state, part.rhythmId),
    number: findPartIndex(song, partId) + 1,
    color: getPartColor(song, part),
    isPlaying: selectPlayingPartId(state, songId) === partId,
  };
}

const styles = StyleSheet.create({
  stripe: { width: 4, height: 40, marginHorizontal: spacing.sm, borderRadius: radii.pill },
  picture: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  playBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progress: { alignItems: 'center', marginLeft: spacing.sm, marginRight: -spacing.sm },
});
