import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { selectShownRhythm } from '../../state/transport/transportSelectors';
import { IconButton } from '../controls/IconButton';
import { ScreenHeader } from '../controls/ScreenHeader';
import { TextField } from '../controls/TextField';
import { Sheet } from '../overlay/Sheet';
import { PracticeButton } from '../practice/PracticeButton';
import { RhythmBrowser } from '../rhythm/RhythmBrowser';
import { useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { GrooveControls } from './GrooveControls';
import { GrooveRow } from './GrooveRow';
import { RhythmDetails } from './RhythmDetails';

const MAX_WHEEL_SIZE = 280;

export function GroovesScreen(): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const { width } = useWindowDimensions();
  const hasDetailsPane = isWide && !isShort;
  return (
    <View style={[styles.pane, isWide && styles.columns]}>
      <GrooveBrowser hasDetailsButton={!hasDetailsPane} />
      <View style={isWide && styles.sidePane}>
        {hasDetailsPane && (
          <ScrollView contentContainerStyle={styles.details}>
            <TransportRhythmDetails wheelSize={Math.min(MAX_WHEEL_SIZE, Math.round(width / 5))} />
          </ScrollView>
        )}
        <GrooveControls />
      </View>
    </View>
  );
}

function GrooveBrowser({ hasDetailsButton }: { hasDetailsButton: boolean }): ReactElement {
  const { t } = useTranslation();
  const [bankId, setBankId] = useSetting('bankId');
  const [rhythmId] = useSetting('rhythmId');
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  return (
    <View style={styles.pane}>
      {query === null ? (
        <ScreenHeader title={t('common.tabs.grooves')}>
          <IconButton label={t('grooves.search')} icon={Search} onPress={() => setQuery('')} />
          <PracticeButton />
          {hasDetailsButton && (
            <IconButton
              label={t('grooves.about')}
              icon={Info}
              onPress={() => setIsDetailsOpen(true)}
            />
          )}
        </ScreenHeader>
      ) : (
        <ScreenHeader>
          <View accessible role="heading" aria-label={t('grooves.search')}>
            <Search size={20} color={colors.textMuted} />
          </View>
          <TextField
            isCompact
            autoFocus
            label={t('grooves.searchField')}
            inputMode="search"
            onChangeText={setQuery}
            style={styles.pane}
          />
          <IconButton label={t('grooves.closeSearch')} icon={X} onPress={() => setQuery(null)} />
        </ScreenHeader>
      )}
      <RhythmBrowser
        bankId={bankId}
        onBankChange={setBankId}
        query={query ?? ''}
        currentRhythmId={rhythmId}
        renderRow={(rhythm) => <GrooveRow rhythm={rhythm} />}
      />
      {isDetailsOpen && (
        <Sheet title={t('grooves.about')} onClose={() => setIsDetailsOpen(false)}>
          <TransportRhythmDetails wheelSize={128} />
        </Sheet>
      )}
    </View>
  );
}

function TransportRhythmDetails({ wheelSize }: { wheelSize: number }): ReactElement {
  const rhythm = useAppSelector(selectShownRhythm);
  return <RhythmDetails rhythm={rhythm} wheelSize={wheelSize} />;
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  columns: { flexDirection: 'row' },
  sidePane: { flex: 1, justifyContent: 'center' },
  details: { padding: spacing.lg, paddingTop: spacing.xl },
});
