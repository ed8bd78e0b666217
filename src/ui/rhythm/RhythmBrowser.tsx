import Disc3 from 'lucide-react-native/icons/disc-3';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { searchRhythms } from '../../state/rhythms/rhythmSearch';
import { selectAllRhythms, selectBankRhythms } from '../../state/rhythms/rhythmSelectors';
import { EmptyState } from '../controls/EmptyState';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { BankSelector, type BankSelectorProps } from './BankSelector';
import { RhythmList } from './RhythmList';

interface RhythmBrowserProps extends BankSelectorProps {
  /** When it is not blank, the matches from all banks replace the bank's rhythms. */
  query: string;
  currentRhythmId?: string;
  renderRow(rhythm: Rhythm): ReactElement;
}

/** The chips and the search field answer at once, and the list follows in a background render. */
export function RhythmBrowser({ onBankChange, ...listProps }: RhythmBrowserProps): ReactElement {
  const bankId = useDeferredValue(listProps.bankId);
  const query = useDeferredValue(listProps.query);
  const isListStale = bankId !== listProps.bankId || query !== listProps.query;
  return (
    <>
      {query.trim() === '' && (
        <BankSelector bankId={listProps.bankId} onBankChange={onBankChange} />
      )}
      <View aria-busy={isListStale} style={styles.list}>
        <BrowserList
          bankId={bankId}
          query={query}
          currentRhythmId={listProps.currentRhythmId}
          renderRow={listProps.renderRow}
        />
      </View>
    </>
  );
}

function BrowserList({
  bankId,
  query,
  currentRhythmId,
  renderRow,
}: Omit<RhythmBrowserProps, 'onBankChange'>): ReactElement {
  const { t } = useTranslation();
  const isSearching = query.trim() !== '';
  const candidates = useAppSelector((state) =>
    isSearching ? selectAllRhythms(state) : selectBankRhythms(state, bankId),
  );
  const rhythms = isSearching ? searchRhythms(candidates, query) : candidates;

  function renderEmptyState(): ReactElement {
    if (isSearching)
      return <EmptyState icon={SearchX} message={t('grooves.empty.search', { query })} />;
    if (bankId === 'favourites')
      return <EmptyState icon={Star} message={t('grooves.empty.favourites')} />;
    return <EmptyState icon={Disc3} message={t('grooves.empty.user')} />;
  }

  // The key resets the scroll position.
  return (
    <RhythmList
      key={isSearching ? 'search' : bankId}
      rhythms={rhythms}
      currentRhythmId={isSearching ? undefined : currentRhythmId}
      renderRow={renderRow}
      emptyState={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
