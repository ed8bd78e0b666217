import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { closeDocument, restoreLatestDraft } from '../../state/editor/documentCommands';
import type { Command } from '../../state/rootReducer';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useBackButton } from '../navigation/useBackButton';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors } from '../theme';
import { EditorWelcome } from './EditorWelcome';
import { RhythmEditor } from './RhythmEditor';
import { UserRhythmList } from './UserRhythmList';

const LIST_PANE_WIDTH = 280;
/** Leaves the editor enough width for 16 steps of 44 points. */
const MIN_TWO_PANE_WIDTH = 1170;

export function EditorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const openRhythmId = useAppSelector((state) => state.editor.draft?.id);
  const { requestExit, discardDialog } = useDiscardGuard();
  const isOpen = openRhythmId !== undefined;
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH;
  const openRhythm = (command: Command): void => requestExit(() => dispatch(command));
  const closeEditor = (): void => requestExit(() => dispatch(closeDocument()));

  useFocusEffect(useCallback(() => dispatch(restoreLatestDraft()), [dispatch]));

  useBackButton(isOpen ? closeEditor : undefined);

  return (
    <View style={styles.panes}>
      {(!isOpen || hasTwoPanes) && (
        <View style={hasTwoPanes ? styles.sidePane : styles.mainPane}>
          <UserRhythmList isSidePane={hasTwoPanes} onOpen={openRhythm} />
        </View>
      )}
      {isOpen && <RhythmEditor key={openRhythmId} onBack={closeEditor} />}
      {!isOpen && hasTwoPanes && <EditorWelcome onOpen={openRhythm} />}
      {discardDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.surfaceRaised },
});
