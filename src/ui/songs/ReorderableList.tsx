import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { spacing } from '../theme';
import { useRowInView } from '../useRowInView';
import { useWebEventFilter } from './useWebEventFilter';

/** In points at a font scale of 1, including the gap below the row. */
const ROW_HEIGHT = 78;
/** In points. Scrolling and swiping must start first, but a lifted row must follow the finger. */
const PAN_THRESHOLDS = { idle: 20, dragging: 1 };
/** Rows are rendered for this many list heights around the scroll position. */
const WINDOW_SIZE = 3;
/** The list reports a move only after this spring has settled, so it is stiff. */
const DROP_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-5 };

export interface ReorderableRowProps {
  id: string;
  isDragging: boolean;
  onDragStart(): void;
}

interface ReorderableListProps {
  ids: string[];
  /** Scrolled into view whenever it or its index changes. */
  currentId: string | null;
  renderRow(props: ReorderableRowProps): ReactElement;
  onMove(id: string, index: number): void;
}

/** A virtualized list of equally tall rows that can be dragged. */
export function ReorderableList({
  ids,
  currentId,
  renderRow,
  onMove,
}: ReorderableListProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  const isDraggingRef = useRef(false);
  // A browser would otherwise start to scroll, and cancel the drag, once the touch moves.
  const attachContainer = useWebEventFilter('touchmove', 'preventDefault', isDraggingRef);
  const listRef = useRef<FlatList<string>>(null);
  const scrollOffsetRef = useRef(0);
  const dragStartOffsetRef = useRef(0);
  const [draggedViewportCount, setDraggedViewportCount] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, fontScale));
  const currentIndex = currentId === null ? -1 : ids.indexOf(currentId);

  useRowInView({
    listRef,
    scrollOffsetRef,
    listHeight,
    rowHeight,
    rowIndex: currentIndex,
    isPausedRef: isDraggingRef,
  });

  function changeDragging(nextIsDragging: boolean): void {
    // The event filter cannot wait for a render.
    isDraggingRef.current = nextIsDragging;
    dragStartOffsetRef.current = scrollOffsetRef.current;
    setIsDragging(nextIsDragging);
  }

  /** Widens the render window as a drag scrolls, because the lifted row keeps its original cell. */
  function handleScroll(offset: number): void {
    scrollOffsetRef.current = offset;
    if (!isDraggingRef.current) return;
    setDraggedViewportCount(Math.ceil(Math.abs(offset - dragStartOffsetRef.current) / listHeight));
  }

  function handleDrop({ from, to }: DragEndParams<string>): void {
    const id = ids[from];
    if (id !== undefined && from !== to) onMove(id, to);
    setDraggedViewportCount(0);
  }

  const renderItem = ({ item, isActive, drag }: RenderItemParams<string>): ReactElement => (
    <View style={[styles.cell, { height: rowHeight }]}>
      {renderRow({ id: item, isDragging: isActive, onDragStart: drag })}
    </View>
  );

  return (
    <View ref={attachContainer} style={styles.container}>
      <DraggableFlatList
        ref={listRef}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialNumToRender={8}
        windowSize={WINDOW_SIZE + 2 * draggedViewportCount}
        activationDistance={isDragging ? PAN_THRESHOLDS.dragging : PAN_THRESHOLDS.idle}
        animationConfig={DROP_SPRING}
        onContainerLayout={({ layout }) => setListHeight(layout.height)}
        onScrollOffsetChange={handleScroll}
        onDragBegin={() => changeDragging(true)}
        onRelease={() => changeDragging(false)}
        onDragEnd={handleDrop}
        containerStyle={styles.container}
        style={styles.container}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  cell: { paddingBottom: spacing.sm },
});
