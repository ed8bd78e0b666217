import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { saveDocument } from '../../../state/editor/documentCommands';
import { redoEdit, undoEdit } from '../../../state/editor/editCommands';
import {
  selectHasUnsavedChanges,
  selectIsDocumentStored,
} from '../../../state/editor/editorSelectors';
import type { EditorDocument } from '../../../state/editor/editorSlice';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { ScreenHeader } from '../../controls/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { useWindowLayout } from '../../useWindowLayout';
import type { SheetOpenerProps } from '../editorProps';

interface EditorHeaderProps extends SheetOpenerProps {
  document: EditorDocument;
  onBack(): void;
  /** Placed between the title and the actions. */
  children?: ReactNode;
}

export function EditorHeader({
  document,
  onBack,
  onOpenSheet,
  children,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide } = useWindowLayout();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isStored = useAppSelector(selectIsDocumentStored);
  const { name } = document.rhythm;
  const needsName = !isStored && name === t('editor.untitled');
  return (
    <ScreenHeader title={name} onBack={onBack}>
      {children}
      <IconButton
        label={t('editor.undo')}
        icon={Undo2}
        disabled={document.undoStack.length === 0}
        onPress={() => dispatch(undoEdit())}
      />
      {isWide && (
        <IconButton
          label={t('editor.redo')}
          icon={Redo2}
          disabled={document.redoStack.length === 0}
          onPress={() => dispatch(redoEdit())}
        />
      )}
      <IconButton label={t('editor.menu')} icon={Ellipsis} onPress={() => onOpenSheet('menu')} />
      <Button
        label={t('common.save')}
        shape="pill"
        tone={hasUnsavedChanges || !isStored ? 'accent' : 'neutral'}
        onPress={() => (needsName ? onOpenSheet('save') : dispatch(saveDocument(name)))}
      />
    </ScreenHeader>
  );
}
