import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { rotateSelectedRow, tapStep } from '../../../state/editor/editCommands';
import { selectionChanged } from '../../../state/editor/editorSlice';
import { chooseRow } from '../../../state/editor/previewCommands';
import { WHEEL_RADIUS, type Ring } from '../../rhythm/wheelGeometry';
import { useAppDispatch } from '../../storeHooks';
import { findRingIndex, getWheelPoint } from './wheelLayout';

/** In points. A touch that moves less is a tap. */
const DRAG_THRESHOLD = 10;
/** In points. A tap on a narrower ring only selects it, because it may have missed its target. */
const MIN_EDITABLE_RING_WIDTH = 20;

interface WheelGestureOptions {
  rings: Ring[];
  selectedIndex: number;
  stepCount: number;
  /** Diameter in points. */
  size: number;
}

interface WheelTouch {
  rowIndex: number;
  /** The touch-down, in points from the wheel's top left corner and on the page. */
  start: { locationX: number; locationY: number; pageX: number; pageY: number };
  startTurn: number;
  /** Null until the touch becomes a drag. */
  drag: { undoGroupId: string; appliedOffset: number } | null;
}

/** One responder for the whole wheel: a tap edits a segment, and a drag rotates its ring. */
export function useWheelGesture({
  rings,
  selectedIndex,
  stepCount,
  size,
}: WheelGestureOptions): ViewProps {
  const dispatch = useAppDispatch();
  const touchRef = useRef<WheelTouch | null>(null);

  function startTouch({ nativeEvent }: GestureResponderEvent): void {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    const point = getWheelPoint(locationX, locationY, size);
    const rowIndex = findRingIndex(rings, point);
    const start = { locationX, locationY, pageX, pageY };
    touchRef.current =
      rowIndex === -1 ? null : { rowIndex, start, startTurn: point.turn, drag: null };
  }

  function moveTouch({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (!touch) return;
    const deltaX = nativeEvent.pageX - touch.start.pageX;
    const deltaY = nativeEvent.pageY - touch.start.pageY;
    if (!touch.drag) {
      if (Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return;
      touch.drag = { undoGroupId: nanoid(), appliedOffset: 0 };
      dispatch(selectionChanged({ rowIndex: touch.rowIndex }));
    }
    const { turn } = getWheelPoint(
      touch.start.locationX + deltaX,
      touch.start.locationY + deltaY,
      size,
    );
    const offset = Math.round((turn - touch.startTurn) * stepCount);
    if (offset === touch.drag.appliedOffset) return;
    dispatch(rotateSelectedRow(offset - touch.drag.appliedOffset, touch.drag.undoGroupId));
    touch.drag.appliedOffset = offset;
  }

  function endTouch(): void {
    const touch = touchRef.current;
    const ring = touch && rings[touch.rowIndex];
    if (!ring || touch.drag) return;
    const ringWidth = ((ring.outerRadius - ring.innerRadius) * size) / (2 * WHEEL_RADIUS);
    const isEditable = touch.rowIndex === selectedIndex || ringWidth >= MIN_EDITABLE_RING_WIDTH;
    const stepIndex = Math.floor(touch.startTurn * stepCount);
    dispatch(isEditable ? tapStep(touch.rowIndex, stepIndex) : chooseRow(touch.rowIndex));
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startTouch,
    onResponderMove: moveTouch,
    onResponderRelease: endTouch,
  };
}
