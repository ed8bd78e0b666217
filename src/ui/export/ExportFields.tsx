import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PART_BARS } from '../../formats/fieldSchemas';
import { BIT_DEPTHS } from '../../formats/wavFile';
import { NOTE_MAP_IDS } from '../../midi/noteMap';
import {
  EXPORT_FORMATS,
  EXPORT_SAMPLE_RATES,
  type ExportOptions,
} from '../../state/export/exportOptions';
import { ChoiceField } from '../controls/ChoiceField';
import { SegmentedControl } from '../controls/SegmentedControl';
import { StepperSlider } from '../controls/StepperSlider';
import { TempoSlider } from '../songs/TempoSlider';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

interface FieldsProps {
  options: ExportOptions;
  onChange(changes: Partial<ExportOptions>): void;
}

export function ExportFields({
  isRhythm,
  ...props
}: FieldsProps & { isRhythm: boolean }): ReactElement {
  const { t } = useTranslation();
  const { options, onChange } = props;
  return (
    <>
      <ChoiceField
        isLabelHidden
        label={t('exporting.format')}
        hint={t(`exporting.formatHints.${options.format}`)}
        values={EXPORT_FORMATS}
        getValueLabel={(format) => t(`exporting.formats.${format}`)}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      {isRhythm && <LoopFields {...props} />}
      {options.format === 'midi' ? <MidiFields {...props} /> : <AudioFields {...props} />}
    </>
  );
}

function LoopFields({ options, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepperSlider
        label={t('exporting.length')}
        value={options.barCount}
        valueText={t('common.bars', { count: options.barCount })}
        min={1}
        max={MAX_PART_BARS}
        onChange={(barCount) => onChange({ barCount })}
      />
      <TempoSlider
        label={t('exporting.tempo')}
        value={options.bpm}
        onChange={(bpm) => onChange({ bpm })}
      />
    </>
  );
}

function AudioFields({ options, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('exporting.sampleRate')}
        options={EXPORT_SAMPLE_RATES.map((value) => ({
          value,
          label: t(`exporting.sampleRates.hz${value}`),
        }))}
        value={options.sampleRate}
        onChange={(sampleRate) => onChange({ sampleRate })}
        style={styles.half}
      />
      <SegmentedControl
        label={t('exporting.bitDepth')}
        options={BIT_DEPTHS.map((value) => ({
          value,
          label: t('exporting.bits', { bitDepth: value }),
        }))}
        value={options.bitDepth}
        onChange={(bitDepth) => onChange({ bitDepth })}
        style={styles.half}
      />
    </View>
  );
}

function MidiFields({ options, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('midi.notes.map')}
      hint={t(`exporting.noteMapHints.${options.noteMapId}`)}
      values={NOTE_MAP_IDS}
      getValueLabel={(id) => t(`midi.notes.maps.${id}`)}
      value={options.noteMapId}
      onChange={(noteMapId) => onChange({ noteMapId })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1, flexBasis: 160 },
});
