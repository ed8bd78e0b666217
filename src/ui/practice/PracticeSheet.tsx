import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Deferred } from '../controls/Deferred';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Sheet } from '../overlay/Sheet';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { PlayButton } from '../transport/PlayButton';
import { useWindowLayout } from '../useWindowLayout';
import { MixerPage } from './MixerPage';
import { PracticePage } from './PracticePage';

const PAGES = ['mixer', 'practice'] as const;

export type PracticePageName = (typeof PAGES)[number];

interface PracticeSheetProps {
  initialPage: PracticePageName;
  onClose(): void;
}

/** Shows its two pages side by side in a wide window, and otherwise in turn. */
export function PracticeSheet({ initialPage, onClose }: PracticeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [page, setPage] = useState(initialPage);
  const { isWide } = useWindowLayout();

  if (isWide) {
    return (
      <Sheet
        isFullHeight
        hasTwoColumns
        title={t('practice.title')}
        headerAction={<PlayButton />}
        onClose={onClose}
      >
        <View style={styles.columns}>
          {PAGES.map((name) => (
            <Page key={name} name={name} />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet isFullHeight title={t('practice.title')} onClose={onClose}>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('practice.title')}
          options={PAGES.map((value) => ({ value, label: t(`practice.pages.${value}`) }))}
          value={page}
          onChange={setPage}
          style={styles.flexible}
        />
        <PlayButton />
      </View>
      <Page key={page} name={page} />
    </Sheet>
  );
}

function Page({ name }: { name: PracticePageName }): ReactElement {
  return (
    <ScrollView style={styles.flexible} contentContainerStyle={styles.content}>
      <Deferred>{name === 'mixer' ? <MixerPage /> : <PracticePage />}</Deferred>
    </ScrollView>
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
  columns: { flex: 1, flexDirection: 'row' },
  flexible: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
