import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  requestEnding,
  requestFill,
  setPartLooping,
} from '../../state/transport/transportCommands';
import { Button } from '../controls/Button';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

/** Shown only while a song plays. */
export function SongPerformanceButtons(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { song, state } = useAppSelector(({ transport }) => transport.status);
  if (!song) return null;
  return (
    <View style={styles.row}>
      <Button
        role="switch"
        aria-checked={song.isLooping}
        label={t('songs.loopPart')}
        icon={Repeat}
        tone={song.isLooping ? 'accent' : 'neutral'}
        onPress={() => dispatch(setPartLooping(!song.isLooping))}
        style={styles.loopButton}
      />
      <Button
        actsOnTouchDown
        label={t('pads.fill')}
        tone={state === 'fillQueued' ? 'accent' : 'neutral'}
        onPress={() => dispatch(requestFill())}
        style={styles.button}
      />
      <Button
        actsOnTouchDown
        label={t('pads.end')}
        tone={state === 'ending' ? 'accent' : 'neutral'}
        onPress={() => dispatch(requestEnding())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  loopButton: { flex: 2.5 },
  button: { flex: 1 },
});
