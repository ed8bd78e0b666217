import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { deleteDocument } from '../../../state/editor/documentCommands';
import {
  selectPadIndicesUsingRhythm,
  selectSongNamesUsingRhythm,
} from '../../../state/editor/editorSelectors';
import { ConfirmDialog } from '../../overlay/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import type { EditorSheetProps } from '../editorProps';

export function DeleteDialog({ document, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name } = document.rhythm;
  const songNames = useAppSelector((state) => selectSongNamesUsingRhythm(state, id), shallowEqual);
  const padIndices = useAppSelector(
    (state) => selectPadIndicesUsingRhythm(state, id),
    shallowEqual,
  );
  return (
    <ConfirmDialog
      title={t('editor.delete.title', { name })}
      message={createMessage(t, songNames, padIndices)}
      confirmLabel={t('common.delete')}
      onConfirm={() => dispatch(deleteDocument())}
      onCancel={onClose}
    />
  );
}

function createMessage(t: TFunction, songNames: string[], padIndices: number[]): string {
  const sentences: string[] = [];
  if (songNames.length > 0) {
    const names = songNames.map((name) => t('editor.delete.songName', { name })).join(', ');
    sentences.push(t('editor.delete.songs', { count: songNames.length, names }));
  }
  if (padIndices.length > 0) {
    const numbers = padIndices.map((padIndex) => padIndex + 1).join(', ');
    sentences.push(t('editor.delete.pads', { count: padIndices.length, numbers }));
  }
  if (sentences.length > 0) sentences.push(t('editor.delete.consequence'));
  return [...sentences, t('editor.delete.message')].join(' ');
}
