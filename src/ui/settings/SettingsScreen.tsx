import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SOUND_SETS } from '../../library/sounds/soundSets';
import { selectSoundSetSoundIds } from '../../state/rhythms/rhythmSelectors';
import { CURRENT_RHYTHM_SOUND_SET_ID } from '../../state/settings/settingsSchema';
import { AppText } from '../controls/AppText';
import { Chip } from '../controls/Chip';
import { ScreenHeader } from '../controls/ScreenHeader';
import { InstrumentChips } from '../rhythm/InstrumentChips';
import { useAppSelector, useSetting } from '../storeHooks';
import { spacing } from '../theme';
import { TempoLockSwitch } from '../transport/TempoLockSwitch';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [soundSetId, setSoundSetId] = useSetting('soundSetId');
  const soundIds = useAppSelector(selectSoundSetSoundIds);
  const soundSets = [
    { id: CURRENT_RHYTHM_SOUND_SET_ID, name: t('settings.currentRhythm') },
    ...SOUND_SETS,
  ];
  return (
    <>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="strong">{t('settings.playback')}</AppText>
        <TempoLockSwitch />

        <AppText variant="strong" style={styles.sectionTitle}>
          {t('settings.soundSet')}
        </AppText>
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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionTitle: { marginTop: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
