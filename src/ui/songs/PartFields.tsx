import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH, MAX_PART_BARS } from '../../formats/fieldSchemas';
import { findStyle } from '../../library/rhythms/catalog';
import type { Rhythm } from '../../music/rhythm';
import { chooseTempo } from '../../music/tempo';
import { AppText } from '../controls/AppText';
import { Chip } from '../controls/Chip';
import { Switch } from '../controls/Switch';
import { TextField } from '../controls/TextField';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { StepperSlider } from '../controls/StepperSlider';
import { TempoHints, TempoSlider } from './TempoSlider';

const COMMON_BAR_COUNTS = [2, 4, 8, 16, 32];
const COMMON_LABEL_KEYS = ['verse', 'chorus', 'bridge', 'solo'] as const;

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface RhythmProps {
  /** Undefined if the part's rhythm has been deleted. */
  rhythm: Rhythm | undefined;
}

export function BarsField({ rhythm, ...field }: RhythmProps & FieldProps<number>): ReactElement {
  const { t } = useTranslation();
  const timeSig = findStyle(rhythm?.style)?.chartTimeSig;
  const count = field.value;
  return (
    <View style={styles.field}>
      <StepperSlider {...field} label={t('songs.partSheet.bars')} min={1} max={MAX_PART_BARS} />
      <Presets {...field} label={t('songs.partSheet.commonLengths')} options={COMMON_BAR_COUNTS} />
      {timeSig && timeSig !== rhythm?.timeSig && (
        <AppText variant="caption" color="textMuted">
          {t('songs.partSheet.chartBars', { count, chartBars: 2 * count, timeSig })}
        </AppText>
      )}
    </View>
  );
}

export function LabelField({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        label={t('songs.partSheet.label')}
        value={value}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      <Presets
        label={t('songs.partSheet.commonLabels')}
        options={COMMON_LABEL_KEYS.map((key): string => t(`songs.partSheet.labels.${key}`))}
        value={value}
        onChange={(label) => onChange(label === value ? '' : label)}
      />
    </View>
  );
}

/** An undefined `value` follows `songBpm`. */
export function PartTempoField({
  rhythm,
  songBpm,
  value,
  onChange,
}: RhythmProps & FieldProps<number | undefined> & { songBpm: number }): ReactElement {
  const { t } = useTranslation();
  const initialBpm = rhythm ? chooseTempo(rhythm, songBpm) : songBpm;
  return (
    <View style={styles.field}>
      <Switch
        label={t('songs.partSheet.ownTempo')}
        detail={t('songs.partSheet.songTempoDetail', { bpm: songBpm })}
        value={value !== undefined}
        onChange={(hasOwnTempo) => onChange(hasOwnTempo ? initialBpm : undefined)}
      />
      {value !== undefined && (
        <TempoSlider label={t('songs.partSheet.tempo')} value={value} onChange={onChange} />
      )}
      {rhythm && <TempoHints bpm={value ?? songBpm} rhythm={rhythm} />}
    </View>
  );
}

function Presets<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: FieldProps<Value> & { label: string; options: Value[] }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.presets}>
      {options.map((option) => (
        <Chip
          key={option}
          label={String(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: { flex: 1, paddingHorizontal: 0 },
});
