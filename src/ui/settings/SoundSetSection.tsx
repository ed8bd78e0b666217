import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOUND_SETS } from '../../library/sounds/soundSets';
import { selectSoundSetSoundIds } from '../../state/midi/soundModuleSelectors';
import { CURRENT_RHYTHM_SOUND_SET_ID } from '../../state/settings/settingsSchema';
import { AppText } from '../controls/AppText';
import { Chip } from '../controls/Chip';
import { InstrumentChips } from '../rhythm/InstrumentChips';
import { useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { SettingsSection } from './SettingsSection';

export function SoundSetSection(): ReactElement {
  const { t } = useTranslation();
  const [soundSetId, setSoundSetId] = useSetting('soundSetId');
  const soundIds = useAppSelector(selectSoundSetSoundIds);
  const soundSets = [
    { id: CURRENT_RHYTHM_SOUND_SET_ID, name: t('settings.currentRhythm') },
    ...SOUND_SETS,
  ];
  return (
    <SettingsSection title={t('settings.soundSet')}>
      <View role="radiogroup" aria-label={t('settings.soundSet')} style={styles.chips}>
        {soundSets.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === soundSetId}
            onPress={() => setSoundSetId(id)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t('settings.soundSetDetail')}
      </AppText>
      <InstrumentChips soundIds={soundIds} />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
