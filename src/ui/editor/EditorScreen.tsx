import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { closeDocument, restoreLatestDraft } from '../../state/editor/documentCommands';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors } from '../theme';
import { RhythmEditor } from './RhythmEditor';
import { UserRhythmList } from './UserRhythmList';

const LIST_PANE_WIDTH = 280;
/** Leaves the editor enough width for 16 steps of 44 points. */
const MIN_TWO_PANE_WIDTH = 1170;

export function EditorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const openRhythmId = useAppSelector((state) => state.editor.draft?.id);
  const { requestExit, discardDialog } = useDiscardGuard();
  const isOpen = openRhythmId !== undefined;
  const closeEditor = (): void => requestExit(() => dispatch(closeDocument()));

  useFocusEffect(useCallback(() => dispatch(restoreLatestDraft()), [dispatch]));

  useEffect(() => {
    if (!isFocused || !isOpen || Platform.OS === 'web') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeEditor();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <View style={styles.panes}>
      {(!isOpen || width >= MIN_TWO_PANE_WIDTH) && (
        <View style={isOpen ? styles.sidePane : styles.mainPane}>
          <UserRhythmList onOpen={(command) => requestExit(() => dispatch(command))} />
        </View>
      )}
      {isOpen && <RhythmEditor key={openRhythmId} onBack={closeEditor} />}
      {discardDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.surfaceRaised },
});
