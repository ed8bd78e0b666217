import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_VOLUME } from '../../playback/mixer';
import { Slider, type SliderProps } from '../controls/Slider';
import { Switch } from '../controls/Switch';
import { FillIntervalSlider } from '../rhythm/FillIntervalSlider';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

export function GrooveControls(): ReactElement {
  const { t } = useTranslation();
  const [fillEvery, setFillEvery] = useSetting('fillEvery');
  const [tripletFills, setTripletFills] = useSetting('tripletFills');
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <FillIntervalSlider value={fillEvery} onChange={setFillEvery} style={styles.halfRow} />
        <Switch
          label={t('grooves.tripletFills')}
          value={tripletFills}
          onChange={setTripletFills}
          style={styles.halfRow}
        />
      </View>
      <View style={styles.row}>
        <SettingSlider name="jamLevel" label={t('grooves.jamming')} style={styles.jamming} />
        <SettingSlider name="swing" label={t('grooves.swing')} style={styles.thirdRow} />
        <SettingSlider name="feel" label={t('grooves.feel')} style={styles.thirdRow} />
      </View>
      <View style={styles.row}>
        <SettingSlider name="reverb" label={t('grooves.reverb')} style={styles.halfRow} />
        <SettingSlider
          name="masterVolume"
          label={t('grooves.volume')}
          max={MAX_VOLUME}
          style={styles.halfRow}
        />
      </View>
    </View>
  );
}

interface SettingSliderProps extends Omit<SliderProps, 'value' | 'onChange'> {
  name: 'jamLevel' | 'swing' | 'feel' | 'reverb' | 'masterVolume';
}

function SettingSlider({ name, ...props }: SettingSliderProps): ReactElement {
  const [value, setValue] = useSetting(name);
  return <Slider {...props} value={value} onChange={setValue} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  halfRow: { flexGrow: 1, flexBasis: '40%' },
  thirdRow: { flex: 1 },
  jamming: { flex: 1.35 },
});
