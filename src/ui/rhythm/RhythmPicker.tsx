import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { Deferred } from '../controls/Deferred';
import { TextField } from '../controls/TextField';
import { Sheet } from '../overlay/Sheet';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { RhythmBrowser } from './RhythmBrowser';
import { RhythmRow } from './RhythmRow';

interface RhythmPickerProps {
  title: string;
  /** Highlighted. The picker opens on its bank, or without one on the Grooves tab's bank. */
  currentRhythm?: Rhythm;
  footer?: ReactNode;
  onPick(rhythm: Rhythm): void;
  onClose(): void;
}

export function RhythmPicker({
  currentRhythm,
  onPick,
  ...sheetProps
}: RhythmPickerProps): ReactElement {
  const { t } = useTranslation();
  const [groovesBankId] = useSetting('bankId');
  const [bankId, setBankId] = useState(currentRhythm?.bankId ?? groovesBankId);
  const [query, setQuery] = useState('');
  return (
    <Sheet isFullHeight {...sheetProps}>
      <TextField
        isCompact
        label={t('grooves.searchField')}
        inputMode="search"
        onChangeText={setQuery}
        style={styles.search}
      />
      <Deferred>
        <RhythmBrowser
          bankId={bankId}
          onBankChange={setBankId}
          query={query}
          renderRow={(rhythm) => (
            <RhythmRow
              rhythm={rhythm}
              highlight={rhythm.id === currentRhythm?.id ? 'current' : undefined}
              onPress={() => onPick(rhythm)}
            />
          )}
        />
      </Deferred>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
