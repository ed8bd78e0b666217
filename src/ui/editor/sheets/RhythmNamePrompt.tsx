import type { ReactElement } from 'react';
import { saveDocument } from '../../../state/editor/documentCommands';
import { applyEdit } from '../../../state/editor/editCommands';
import { NamePrompt } from '../../overlay/NamePrompt';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import type { EditorSheetProps } from '../editorProps';

export function RhythmNamePrompt({
  document,
  action,
  onClose,
}: EditorSheetProps & { action: 'save' | 'rename' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function submitName(name: string): void {
    dispatch(action === 'save' ? saveDocument(name) : applyEdit((rhythm) => ({ ...rhythm, name })));
    onClose();
  }

  return (
    <NamePrompt
      title={t('editor.namePrompt')}
      initialName={action === 'save' ? '' : document.rhythm.name}
      confirmLabel={action === 'save' ? t('common.save') : t('editor.rename')}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
