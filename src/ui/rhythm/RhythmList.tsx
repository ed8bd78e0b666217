import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { spacing } from '../theme';
import { useRowInView } from '../useRowInView';
import { RHYTHM_ROW_HEIGHT } from './RhythmRow';

interface RhythmListProps {
  rhythms: Rhythm[];
  /** Scrolled into view whenever it or its index changes. */
  currentRhythmId?: string;
  /** Must return a `RhythmRow`, whose height the list relies on. */
  renderRow(rhythm: Rhythm): ReactElement;
  emptyState: ReactElement;
}

export function RhythmList({
  rhythms,
  currentRhythmId,
  renderRow,
  emptyState,
}: RhythmListProps): ReactElement {
  const listRef = useRef<FlatList<Rhythm>>(null);
  const scrollOffsetRef = useRef(0);
  const [listHeight, setListHeight] = useState(0);
  const rowIndex = rhythms.findIndex(({ id }) => id === currentRhythmId);
  useRowInView({ listRef, scrollOffsetRef, listHeight, rowHeight: RHYTHM_ROW_HEIGHT, rowIndex });

  return (
    <FlatList
      ref={listRef}
      data={rhythms}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_, index) => ({
        index,
        length: RHYTHM_ROW_HEIGHT,
        offset: index * RHYTHM_ROW_HEIGHT,
      })}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
