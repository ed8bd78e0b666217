import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Song } from '../../music/song';
import type { PartSettings } from '../../music/songEdits';
import { selectRhythm } from '../../state/rhythms/rhythmSelectors';
import { selectSongTempo } from '../../state/songs/songSelectors';
import { Slider } from '../controls/Slider';
import { FillIntervalSlider } from '../rhythm/FillIntervalSlider';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { FormSheet } from '../overlay/FormSheet';
import { BarsField, LabelField, PartTempoField } from './PartFields';
import { RhythmField } from './RhythmField';

interface PartSheetProps {
  title: string;
  confirmLabel: string;
  song: Song;
  initialSettings: PartSettings;
  onSubmit(settings: PartSettings): void;
  onCancel(): void;
}

export function PartSheet({
  song,
  initialSettings,
  onSubmit,
  ...sheetProps
}: PartSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialSettings);
  const rhythm = useAppSelector((state) => selectRhythm(state, draft.rhythmId));
  const songBpm = useAppSelector((state) => selectSongTempo(state, song, rhythm));
  const settings = normalizeSettings(draft);

  function changeDraft(changes: Partial<PartSettings>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={!shallowEqual(settings, normalizeSettings(initialSettings))}
      onConfirm={() => onSubmit(settings)}
    >
      <View style={styles.form}>
        <RhythmField
          rhythm={rhythm}
          bpm={draft.tempo ?? songBpm}
          onChange={(rhythmId) => changeDraft({ rhythmId })}
        />
        <BarsField rhythm={rhythm} value={draft.bars} onChange={(bars) => changeDraft({ bars })} />
        <View style={styles.sliders}>
          <Slider
            label={t('songs.partSheet.jamLevel')}
            value={draft.jamLevel}
            onChange={(jamLevel) => changeDraft({ jamLevel })}
          />
          <FillIntervalSlider
            value={draft.fillEvery}
            onChange={(fillEvery) => changeDraft({ fillEvery })}
          />
        </View>
        <LabelField value={draft.label ?? ''} onChange={(label) => changeDraft({ label })} />
        <PartTempoField
          rhythm={rhythm}
          songBpm={songBpm}
          value={draft.tempo}
          onChange={(tempo) => changeDraft({ tempo })}
        />
      </View>
    </FormSheet>
  );
}

/** Trims the label, and gives both optional fields a key so that two results can be compared. */
function normalizeSettings(settings: PartSettings): PartSettings {
  return { ...settings, label: settings.label?.trim() || undefined, tempo: settings.tempo };
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  sliders: { gap: spacing.sm },
});
