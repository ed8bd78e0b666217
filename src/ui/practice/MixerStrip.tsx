import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findInstrument } from '../../library/sounds/catalog';
import type { Rhythm } from '../../music/rhythm';
import { DEFAULT_MIX_STRIP, findStripSound, type MixStrip } from '../../playback/instrumentMix';
import { changeMixStrip, setStripSolo } from '../../state/practice/mixCommands';
import { MAX_STRIP_LEVEL_DB, MIN_STRIP_LEVEL_DB } from '../../state/settings/settingsSchema';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Slider } from '../controls/Slider';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, familyColors, radii, spacing } from '../theme';
import { getStripName } from './getStripName';

/** Positions on each side of the centre. */
const PAN_STEP_COUNT = 10;

interface MixerStripProps {
  stripId: string;
  rhythm: Rhythm;
  isAudible: boolean;
}

export const MixerStrip = memo(function MixerStrip({
  stripId,
  rhythm,
  isAudible,
}: MixerStripProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const strip = useAppSelector(
    ({ records }) => records.settings.mixStrips[stripId] ?? DEFAULT_MIX_STRIP,
  );
  const isSolo = useAppSelector(({ records }) => records.settings.soloStripIds.includes(stripId));
  const name = getStripName(stripId);
  const family = findInstrument(stripId)?.family;
  const pan = strip.pan ?? findStripSound(rhythm, stripId)?.channel.pan ?? 0;
  const panStep = Math.round(pan * PAN_STEP_COUNT);
  const changeStrip = (changes: Partial<MixStrip>): void =>
    dispatch(changeMixStrip(stripId, changes));

  return (
    <View role="group" aria-label={name} style={styles.strip}>
      <View style={styles.row}>
        <View
          style={[styles.dot, family && isAudible && { backgroundColor: familyColors[family] }]}
        />
        <AppText variant="strong" color={isAudible ? 'text' : 'textMuted'} style={styles.cell}>
          {name}
        </AppText>
        <StripToggle
          label={t('practice.mixer.mute', { name })}
          text={t('practice.mixer.muteShort')}
          isOn={strip.isMuted}
          onChange={(isMuted) => changeStrip({ isMuted })}
        />
        <StripToggle
          label={t('practice.mixer.solo', { name })}
          text={t('practice.mixer.soloShort')}
          isOn={isSolo}
          onChange={(isOn) => dispatch(setStripSolo(stripId, isOn))}
        />
      </View>
      <View style={styles.row}>
        <Slider
          label={t('practice.mixer.level')}
          min={MIN_STRIP_LEVEL_DB}
          max={MAX_STRIP_LEVEL_DB}
          value={strip.levelDb}
          valueText={`${strip.levelDb > 0 ? '+' : ''}${strip.levelDb} dB`}
          onChange={(levelDb) => changeStrip({ levelDb })}
          style={styles.cell}
        />
        <Slider
          label={t('practice.mixer.pan')}
          min={-PAN_STEP_COUNT}
          max={PAN_STEP_COUNT}
          value={panStep}
          valueText={describePan(t, panStep)}
          onChange={(step) => changeStrip({ pan: step / PAN_STEP_COUNT })}
          style={styles.cell}
        />
      </View>
    </View>
  );
});

interface StripToggleProps {
  /** The accessible name. */
  label: string;
  text: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function StripToggle({ label, text, isOn, onChange }: StripToggleProps): ReactElement {
  return (
    <Button
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      label={text}
      shape="pill"
      tone={isOn ? 'accent' : 'neutral'}
      onPress={() => onChange(!isOn)}
    />
  );
}

function describePan(t: TFunction, panStep: number): string {
  if (panStep === 0) return t('practice.mixer.centre');
  const amount = (100 * Math.abs(panStep)) / PAN_STEP_COUNT;
  return t(panStep < 0 ? 'practice.mixer.left' : 'practice.mixer.right', { amount });
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.border },
});
