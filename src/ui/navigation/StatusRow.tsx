import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeBar } from '../notices/NoticeBar';
import { PracticeStatus } from '../practice/PracticeStatus';
import { useAppSelector } from '../storeHooks';
import { radii } from '../theme';

/** Notices and the practice status share one row, because the pads on a small phone can spare only one. */
export function StatusRow(): ReactElement {
  const hasNotice = useAppSelector((state) => state.notices.length > 0);
  return (
    <View style={styles.row}>
      {hasNotice && <NoticeBar />}
      <PracticeStatus isIconOnly={hasNotice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    overflow: 'hidden',
  },
});
