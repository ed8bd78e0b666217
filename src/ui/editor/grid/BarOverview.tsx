import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectionChanged } from '../../../state/editor/editorSlice';
import { BarCursor } from '../../controls/BarCursor';
import { Touchable } from '../../controls/Touchable';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { BarRow } from '../barRows';
import { PhraseChart } from '../controls/PhraseChart';
import { useCursorStepCount } from '../useCursorStepCount';
import { GROUP_GAP } from './gridLayout';

interface PageProps {
  pageLength: number;
  firstStepIndex: number;
}

interface BarOverviewProps extends PageProps {
  rows: BarRow[];
  stepCount: number;
}

/** The whole bar in miniature. Tapping one of its pages shows that page in the grid. */
export function BarOverview({
  rows,
  stepCount,
  pageLength,
  firstStepIndex,
}: BarOverviewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View role="radiogroup" aria-label={t('editor.grid.pages')} style={styles.pages}>
      {Array.from({ length: stepCount / pageLength }, (_, pageIndex) => {
        const startIndex = pageIndex * pageLength;
        const endIndex = startIndex + pageLength;
        const isSelected = startIndex === firstStepIndex;
        return (
          <Touchable
            key={pageIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('editor.grid.page', { first: startIndex + 1, last: endIndex })}
            onPress={() => dispatch(selectionChanged({ stepIndex: startIndex }))}
            style={[styles.page, isSelected && styles.selected]}
          >
            <View style={styles.chart}>
              <PageChart rows={rows} pageLength={pageLength} firstStepIndex={startIndex} />
              <PageCursor pageLength={pageLength} firstStepIndex={startIndex} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Follows an edit in a background render, so that the tapped cell answers first. */
function PageChart({
  rows,
  pageLength,
  firstStepIndex,
}: PageProps & { rows: BarRow[] }): ReactElement {
  const pageRows = useDeferredValue(
    rows.map(({ soundId, phrase }) => ({
      soundId,
      steps: phrase.steps.slice(firstStepIndex, firstStepIndex + pageLength),
    })),
  );
  return <PhraseChart rows={pageRows} />;
}

function PageCursor({ pageLength, firstStepIndex }: PageProps): ReactElement | null {
  const stepCount = useCursorStepCount();
  if (stepCount === null) return null;
  const positions = Array.from({ length: stepCount }, (_, stepIndex) => {
    const columnIndex = stepIndex - firstStepIndex;
    const isOnPage = columnIndex >= 0 && columnIndex < pageLength;
    return isOnPage ? { translateX: `${100 * columnIndex}%` as const } : null;
  });
  return (
    <BarCursor positions={positions} style={[styles.cursor, { width: `${100 / pageLength}%` }]} />
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', gap: GROUP_GAP, marginBottom: 2 },
  page: {
    flex: 1,
    height: TOUCH_TARGET_SIZE + spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  chart: { flex: 1, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 2,
    backgroundColor: colors.translucentCursor,
  },
});
