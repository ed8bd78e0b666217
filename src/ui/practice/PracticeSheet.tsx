import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Sheet } from '../overlay/Sheet';
import { spacing } from '../theme';
import { PlayButton } from '../transport/PlayButton';
import { MixerPage } from './MixerPage';
import { PracticePage } from './PracticePage';

const PAGES = ['mixer', 'practice'] as const;

export type PracticePageName = (typeof PAGES)[number];

interface PracticeSheetProps {
  initialPage: PracticePageName;
  onClose(): void;
}

export function PracticeSheet({ initialPage, onClose }: PracticeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(initialPage);
  return (
    <Sheet isFullHeight title={t('practice.title')} onClose={onClose}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('practice.title')}
          options={PAGES.map((value) => ({ value, label: t(`practice.pages.${value}`) }))}
          value={page}
          onChange={setPage}
          style={styles.pages}
        />
        <PlayButton />
      </View>
      <ScrollView key={page} contentContainerStyle={styles.content}>
        {page === 'mixer' ? <MixerPage /> : <PracticePage />}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  pages: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
