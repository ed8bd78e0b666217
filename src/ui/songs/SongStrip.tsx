import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Song } from '../../music/song';
import { getSegmentProgress, type SongLayout, type SongSegment } from '../../music/songLayout';
import { selectPlayingPartId } from '../../state/songs/songSelectors';
import { BarCursor } from '../controls/BarCursor';
import { useAppSelector } from '../storeHooks';
import { colors } from '../theme';
import { usePlayhead } from '../usePlayhead';
import { getPartColor } from './partColors';

/** In points. The gaps shrink in a song of many parts, so that they leave room for the blocks. */
const MAX_GAP = 3;
const MAX_TOTAL_GAP = 48;
const CURSOR_WIDTH = 3;

interface SongStripProps {
  song: Song;
  layout: SongLayout;
  height: number;
}

interface BlockProps {
  segment: SongSegment;
  color: string;
}

/** A song's picture: one block for each segment, as wide as it is long. */
export function SongStrip({ song, layout: { segments }, height }: SongStripProps): ReactElement {
  const isPlaying = useAppSelector((state) => selectPlayingPartId(state, song.id) !== undefined);
  const Block = isPlaying ? PlayheadBlock : StaticBlock;
  const gap = Math.min(MAX_GAP, MAX_TOTAL_GAP / segments.length);
  return (
    <View aria-hidden style={[styles.strip, { height, gap }]}>
      {segments.map((segment) => (
        <View
          key={`${segment.section}:${segment.part.id}`}
          // A browser leaves the row partly empty when the flex factors add up to less than 1.
          style={{ flex: 100 * segment.durationSeconds }}
        >
          <Block
            segment={segment}
            color={
              segment.section === 'groove' ? getPartColor(song, segment.part) : colors.textMuted
            }
          />
        </View>
      ))}
    </View>
  );
}

function StaticBlock({ color }: BlockProps): ReactElement {
  return <View style={[styles.block, { backgroundColor: color }]} />;
}

function PlayheadBlock({ segment, color }: BlockProps): ReactElement {
  const isCurrent = usePlayhead(
    ({ bar, stepIndex }) => getSegmentProgress(segment, bar, stepIndex) !== null,
  );
  return (
    <>
      <View style={[styles.block, { backgroundColor: color }, !isCurrent && styles.dimmed]} />
      {isCurrent && <BlockCursor segment={segment} />}
    </>
  );
}

/** Moves by a transform, which needs no layout. A percentage refers to the moved view's width. */
function BlockCursor({ segment }: { segment: SongSegment }): ReactElement | null {
  const bar = usePlayhead((position) => position.bar);
  if (!bar) return null;
  const positions = Array.from({ length: bar.rhythm.stepsPerBar }, (_, stepIndex) => {
    const progress = getSegmentProgress(segment, bar, stepIndex) ?? 0;
    return { translateX: `${100 * progress}%` as const };
  });
  return (
    <BarCursor positions={positions} style={styles.cursorArea}>
      <View style={styles.cursor} />
    </BarCursor>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  block: { flex: 1, borderRadius: 6 },
  dimmed: { opacity: 0.45 },
  cursorArea: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: -CURSOR_WIDTH,
    bottom: -CURSOR_WIDTH,
    width: CURSOR_WIDTH,
    marginLeft: -CURSOR_WIDTH / 2,
    borderRadius: CURSOR_WIDTH,
    backgroundColor: colors.text,
  },
});
