import { type Meter } from '../../../music/edits/phraseEdits';
import { clamp } from '../../../music/math';
import { hasTripletGrid, getStepsPerBeat } from '../../../music/meter';
import { MAX_ROW_COUNT } from '../../../music/rhythm';
import { TOUCH_TARGET_SIZE } from '../../theme';
import type { ViewSize } from '../../useViewSize';

/** All lengths are in points. */
export const GROUP_GAP = 6;
/** The gap around a cell. It is part of the cell's touch target. */
export const CELL_INSET = 2;
const TOP_LABEL_HEIGHT = 24;
const SIDE_LABEL_WIDTH = 132;
const MAX_CELL_HEIGHT = 64;
/** A wide window shows the whole bar unless its cells would be narrower than this. */
const MIN_CELL_WIDTH = 24;
/** A phone shows two groups of four steps, or only one if its cells would be narrower than this. */
const MIN_PHONE_CELL_WIDTH = 40;

export interface GridLayout {
  /** The number of steps in view. */
  pageLength: number;
  /** The number of steps between two gaps. */
  groupLength: number;
  stepsPerBeat: number;
  cellWidth: number;
  cellHeight: number;
  /** A row's label is either beside its cells or above them, so one of these two is 0. */
  sideLabelWidth: number;
  topLabelHeight: number;
}

export function createGridLayout(meter: Meter, size: ViewSize, isWide: boolean): GridLayout {
  const isTripletGrid = hasTripletGrid(meter.timeSig) && meter.stepsPerBar === 24;
  const groupLength = isTripletGrid ? 6 : 4;
  const hasSideLabels = isWide && size.width >= size.height;
  const sideLabelWidth = hasSideLabels ? SIDE_LABEL_WIDTH : 0;
  const topLabelHeight = hasSideLabels ? 0 : TOP_LABEL_HEIGHT;

  const isCramped = (size.width - sideLabelWidth) / meter.stepsPerBar < MIN_CELL_WIDTH;
  const widePageLength = isCramped && size.width > 0 ? meter.stepsPerBar / 2 : meter.stepsPerBar;
  const fitsTwoGroups = size.width === 0 || size.width / (2 * groupLength) >= MIN_PHONE_CELL_WIDTH;
  const narrowPageLength = fitsTwoGroups && !isTripletGrid ? 2 * groupLength : groupLength;
  const pageLength = isWide ? widePageLength : narrowPageLength;

  const gapWidth = (pageLength / groupLength - 1) * GROUP_GAP;
  const availableHeight = Math.floor(size.height / MAX_ROW_COUNT) - topLabelHeight;
  return {
    pageLength,
    groupLength,
    stepsPerBeat: getStepsPerBeat(meter),
    cellWidth: Math.max(0, size.width - sideLabelWidth - gapWidth) / pageLength,
    cellHeight: clamp(availableHeight, TOUCH_TARGET_SIZE, MAX_CELL_HEIGHT),
    sideLabelWidth,
    topLabelHeight,
  };
}

/** The distance of a column from the first one. */
export function getColumnOffset(layout: GridLayout, columnIndex: number): number {
  return columnIndex * layout.cellWidth + Math.floor(columnIndex / layout.groupLength) * GROUP_GAP;
}
