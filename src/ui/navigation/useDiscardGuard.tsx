import { useState, type ReactElement } from 'react';
import { closeDocument } from '../../state/editor/documentCommands';
import { selectHasUnsavedChanges } from '../../state/editor/editorSelectors';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

interface DiscardGuard {
  /** Calls `exit` now or, if the editor has unsaved changes, once the user has discarded them. */
  requestExit(exit: () => void): void;
  /** The caller must render it. */
  discardDialog: ReactElement | null;
}

export function useDiscardGuard(): DiscardGuard {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const name = useAppSelector((state) => state.editor.draft?.name ?? '');
  const [pendingExit, setPendingExit] = useState<(() => void) | null>(null);

  function discardAndExit(): void {
    setPendingExit(null);
    dispatch(closeDocument());
    pendingExit?.();
  }

  return {
    requestExit: (exit) => (hasUnsavedChanges ? setPendingExit(() => exit) : exit()),
    discardDialog: pendingExit && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('editor.discardMessage', { name })}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={discardAndExit}
        onCancel={() => setPendingExit(null)}
      />
    ),
  };
}
