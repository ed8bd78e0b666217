import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../text/useTranslation';
import { IconButton } from './IconButton';
import { Slider, type SliderProps } from './Slider';
import { spacing } from '../theme';

/** A slider with step buttons, for a range with more values than a finger can tell apart. */
export function StepperSlider(props: SliderProps & { min: number; max: number }): ReactElement {
  const { t } = useTranslation();
  const { label, value, min, max, onChange } = props;
  return (
    <View style={styles.row}>
      <Slider {...props} style={styles.slider} />
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        label={t('common.increase', { label })}
        icon={Plus}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
});
