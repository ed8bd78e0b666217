import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addTap, getTappedTempo } from '../../music/tempo';
import { selectTransportRhythm } from '../../state/transport/transportSelectors';
import { Button } from '../controls/Button';
import { Sheet } from '../overlay/Sheet';
import { PracticeSheet } from '../practice/PracticeSheet';
import { JazzChartTempo } from '../rhythm/JazzChartTempo';
import { useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { TempoField } from './TempoField';
import { TempoLockSwitch } from './TempoLockSwitch';

export function TempoSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [bpm, setBpm] = useSetting('bpm');
  const rhythm = useAppSelector(selectTransportRhythm);
  const rhythmBpm = rhythm?.tempo;
  const tapTimesRef = useRef<number[]>([]);
  const [isPracticeOpen, setIsPracticeOpen] = useState(false);

  function registerTap(): void {
    tapTimesRef.current = addTap(tapTimesRef.current, Date.now());
    setBpm(getTappedTempo(tapTimesRef.current) ?? bpm);
  }

  function submitTempo(nextBpm: number): void {
    setBpm(nextBpm);
    onClose();
  }

  if (isPracticeOpen) return <PracticeSheet initialPage="practice" onClose={onClose} />;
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
      <Button
        label={t('practice.title')}
        icon={SlidersVertical}
        onPress={() => setIsPracticeOpen(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tapButton: { minHeight: 96 },
});
