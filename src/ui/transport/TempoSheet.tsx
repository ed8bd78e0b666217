import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addTap, getTappedTempo } from '../../music/tempo';
import { selectTransportRhythm } from '../../state/transport/transportSelectors';
import { Button } from '../controls/Button';
import { Sheet } from '../overlay/Sheet';
import { JazzChartTempo } from '../rhythm/JazzChartTempo';
import { useAppSelector, useSetting } from '../storeHooks';
import { TempoField } from './TempoField';
import { TempoLockSwitch } from './TempoLockSwitch';

export function TempoSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [bpm, setBpm] = useSetting('bpm');
  const rhythm = useAppSelector(selectTransportRhythm);
  const rhythmBpm = rhythm?.tempo;
  const tapTimesRef = useRef<number[]>([]);

  function registerTap(): void {
    tapTimesRef.current = addTap(tapTimesRef.current, Date.now());
    setBpm(getTappedTempo(tapTimesRef.current) ?? bpm);
  }

  function submitTempo(nextBpm: number): void {
    setBpm(nextBpm);
    onClose();
  }

  return (
    <Sheet title={t('transport.tempo')} onClose={onClose}>
      {/* The key resets the typed text when the tempo changes in another way. */}
      <TempoField key={bpm} bpm={bpm} onSubmit={submitTempo} />
      <JazzChartTempo bpm={bpm} rhythm={rhythm} />
      <Button
        actsOnTouchDown
        label={t('transport.tapTempo')}
        tone="accent"
        shape="large"
        onPress={registerTap}
        style={styles.tapButton}
      />
      {rhythmBpm !== undefined && (
        <Button
          label={t('grooves.useTempo', { bpm: rhythmBpm })}
          onPress={() => submitTempo(rhythmBpm)}
        />
      )}
      <TempoLockSwitch />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tapButton: { minHeight: 96 },
});
