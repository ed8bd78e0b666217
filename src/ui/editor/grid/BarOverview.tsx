import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectionChanged } from '../../../state/editor/editorSlice';
import { Touchable } from '../../controls/Touchable';
import { movingViewStyle } from '../../reactNativeWeb';
import { useAppDispatch } from '../../storeHooks';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { BarRow } from '../barRows';
import { PhraseChart } from '../controls/PhraseChart';
import { useCursorStep } from '../useCursorStep';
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
              <PhraseChart
                rows={rows.map(({ soundId, phrase }) => ({
                  soundId,
                  steps: phrase.steps.slice(startIndex, endIndex),
                }))}
              />
              <PageCursor pageLength={pageLength} firstStepIndex={startIndex} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function PageCursor({ pageLength, firstStepIndex }: PageProps): ReactElement | null {
  const stepIndex = useCursorStep();
  if (stepIndex === null || stepIndex < firstStepIndex || stepIndex >= firstStepIndex + pageLength)
    return null;
  const translateX = `${100 * (stepIndex - firstStepIndex)}%` as const;
  return (
    <View
      style={[
        styles.cursor,
        movingViewStyle,
        { width: `${100 / pageLength}%`, transform: [{ translateX }] },
      ]}
    />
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
    backgroundColor: colors.text,
    opacity: 0.3,
  },
});
