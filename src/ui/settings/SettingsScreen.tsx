import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AudioSection } from '../audio/AudioSection';
import { ScreenHeader } from '../controls/ScreenHeader';
import { LanguageSection } from '../language/LanguageSection';
import { MidiSections } from '../midi/MidiSections';
import { OfflineSection } from '../offline/OfflineSection';
import { BackupSection } from '../sharing/BackupSection';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { SoundSetSection } from './SoundSetSection';
import { TempoSection } from './TempoSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  // The MIDI sections fill a phone's screen, so the others render after the first frame.
  const showsAllSections = useDeferredValue(true, isWide);
  return (
    <>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={[styles.content, isWide && styles.columns]}>
        <View style={isWide && styles.column}>
          <MidiSections />
          {showsAllSections && <SoundSetSection />}
        </View>
        {showsAllSections && (
          <View style={isWide && styles.column}>
            <TempoSection />
            <AudioSection />
            <BackupSection />
            <LanguageSection />
            <OfflineSection />
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
