import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { spacing } from '../theme';
import { RHYTHM_ROW_HEIGHT } from './RhythmRow';

interface RhythmListProps {
  rhythms: Rhythm[];
  /** Must return a `RhythmRow`, whose height the list relies on. */
  renderRow(rhythm: Rhythm): ReactElement;
  emptyState: ReactElement;
}

export function RhythmList({ rhythms, renderRow, emptyState }: RhythmListProps): ReactElement {
  return (
    <FlatList
      data={rhythms}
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
