import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  requestEnding,
  requestFill,
  startWithIntro,
} from '../../state/transport/transportCommands';
import { fillNextChangeSet } from '../../state/transport/transportSlice';
import { Button } from '../controls/Button';
import { Switch } from '../controls/Switch';
import { useAppDispatch, useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';

/** Each of Intro, Fill and End is lit from its press until it has been played. */
export function PerformanceButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const transportState = useAppSelector((state) => state.transport.status.state);
  const fillNextChange = useAppSelector((state) => state.transport.fillNextChange);
  const [fillEveryChange, setFillEveryChange] = useSetting('fillEveryChange');
  const isStopped = transportState === 'stopped';
  return (
    <View style={[styles.container, isWide && styles.row]}>
      <View style={[styles.row, isWide && styles.cell]}>
        <Switch
          label={t('pads.fillNextChange')}
          value={fillNextChange}
          onChange={(value) => dispatch(fillNextChangeSet(value))}
          style={styles.cell}
        />
        <Switch
          label={t('pads.fillEveryChange')}
          value={fillEveryChange}
          onChange={setFillEveryChange}
          style={styles.cell}
        />
      </View>
      <View style={[styles.row, isWide && styles.cell, !isShort && styles.tallRow]}>
        <Button
          actsOnTouchDown
          shape="large"
          label={t('pads.intro')}
          tone={transportState === 'intro' ? 'accent' : 'neutral'}
          onPress={() => dispatch(startWithIntro())}
          style={styles.cell}
        />
        <Button
          actsOnTouchDown
          shape="large"
          label={t('pads.fill')}
          tone={transportState === 'fillQueued' ? 'accent' : 'neutral'}
          disabled={isStopped}
          onPress={() => dispatch(requestFill())}
          style={styles.wideCell}
        />
        <Button
          actsOnTouchDown
          shape="large"
          label={t('pads.end')}
          tone={transportState === 'ending' ? 'accent' : 'neutral'}
          disabled={isStopped}
          onPress={() => dispatch(requestEnding())}
          style={styles.cell}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tallRow: { minHeight: 68 },
  cell: { flex: 1 },
  wideCell: { flex: 1.6 },
});
