import Copy from 'lucide-react-native/icons/copy';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Rhythm } from '../../music/rhythm';
import { editCopy, editNewRhythm, editRhythm } from '../../state/editor/documentCommands';
import { selectNeverSavedDrafts } from '../../state/editor/editorSelectors';
import { selectUserRhythms } from '../../state/rhythms/rhythmSelectors';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { ScreenHeader } from '../controls/ScreenHeader';
import { ImportMidiButton } from '../import/ImportMidiButton';
import { RhythmList } from '../rhythm/RhythmList';
import { RhythmPicker } from '../rhythm/RhythmPicker';
import { RhythmRow } from '../rhythm/RhythmRow';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import type { RhythmOpenerProps } from './editorProps';
import { EditorWelcome } from './EditorWelcome';

interface UserRhythmListProps extends RhythmOpenerProps {
  isSidePane: boolean;
}

export function UserRhythmList({ isSidePane, onOpen }: UserRhythmListProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const drafts = useAppSelector(selectNeverSavedDrafts, shallowEqual);
  const savedRhythms = useAppSelector(selectUserRhythms);
  const rhythms = [...drafts, ...savedRhythms];

  function duplicateRhythm(rhythm: Rhythm): void {
    setIsPickerOpen(false);
    onOpen(editCopy(rhythm));
  }

  return (
    <>
      <ScreenHeader title={t('common.tabs.editor')}>
        <Button
          label={t('editor.new')}
          icon={Plus}
          tone="accent"
          shape="pill"
          onPress={() => onOpen(editNewRhythm(t('editor.untitled')))}
        />
      </ScreenHeader>
      <RhythmList
        rhythms={rhythms}
        renderRow={(rhythm) => <UserRhythmRow rhythm={rhythm} onOpen={onOpen} />}
        emptyState={
          isSidePane ? (
            <EmptyState icon={Disc3} message={t('editor.empty')} />
          ) : (
            <EditorWelcome onOpen={onOpen} />
          )
        }
      />
      <View style={[styles.footer, isWide && !isSidePane && styles.wideFooter]}>
        <Button
          label={t('editor.duplicatePreset')}
          icon={Copy}
          onPress={() => setIsPickerOpen(true)}
        />
        <ImportMidiButton onOpen={onOpen} />
      </View>
      {isPickerOpen && (
        <RhythmPicker
          title={t('editor.choosePreset')}
          onPick={duplicateRhythm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function UserRhythmRow({ rhythm, onOpen }: RhythmOpenerProps & { rhythm: Rhythm }): ReactElement {
  const { t } = useTranslation();
  const isOpen = useAppSelector((state) => state.editor.draft?.id === rhythm.id);
  const hasDraft = useAppSelector((state) => state.records.drafts[rhythm.id] !== undefined);

  function openRhythm(): void {
    if (!isOpen) onOpen(editRhythm(rhythm));
  }

  return (
    <RhythmRow rhythm={rhythm} highlight={isOpen ? 'current' : undefined} onPress={openRhythm}>
      {hasDraft && (
        <AppText variant="small" color="accent" style={styles.badge}>
          {t('editor.unsaved')}
        </AppText>
      )}
    </RhythmRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wideFooter: { flexDirection: 'row', justifyContent: 'center' },
  badge: { marginHorizontal: spacing.sm },
});
