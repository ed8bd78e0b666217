import Disc3 from 'lucide-react-native/icons/disc-3';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rhythm } from '../../music/rhythm';
import { searchRhythms } from '../../state/rhythms/rhythmSearch';
import { selectAllRhythms, selectBankRhythms } from '../../state/rhythms/rhythmSelectors';
import { EmptyState } from '../controls/EmptyState';
import { useAppSelector } from '../storeHooks';
import { BankSelector, type BankSelectorProps } from './BankSelector';
import { RhythmList } from './RhythmList';

interface RhythmBrowserProps extends BankSelectorProps {
  /** When it is not blank, the matches from all banks replace the bank's rhythms. */
  query: string;
  currentRhythmId?: string;
  renderRow(rhythm: Rhythm): ReactElement;
}

export function RhythmBrowser({
  bankId,
  onBankChange,
  query,
  currentRhythmId,
  renderRow,
}: RhythmBrowserProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = query.trim() !== '';
  const candidates = useAppSelector((state) =>
    isSearching ? selectAllRhythms(state) : selectBankRhythms(state, bankId),
  );
  const rhythms = useMemo(
    () => (isSearching ? searchRhythms(candidates, query) : candidates),
    [candidates, isSearching, query],
  );

  function renderEmptyState(): ReactElement {
    if (isSearching)
      return <EmptyState icon={SearchX} message={t('grooves.empty.search', { query })} />;
    if (bankId === 'favourites')
      return <EmptyState icon={Star} message={t('grooves.empty.favourites')} />;
    return <EmptyState icon={Disc3} message={t('grooves.empty.user')} />;
  }

  return (
    <>
      {!isSearching && <BankSelector bankId={bankId} onBankChange={onBankChange} />}
      {/* The key resets the scroll position. */}
      <RhythmList
        key={isSearching ? 'search' : bankId}
        rhythms={rhythms}
        currentRhythmId={isSearching ? undefined : currentRhythmId}
        renderRow={renderRow}
        emptyState={renderEmptyState()}
      />
    </>
  );
}
