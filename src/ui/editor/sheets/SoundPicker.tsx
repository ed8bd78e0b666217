import { useId, useState, type ReactElement } from 'react';
import { addInstrumentRow, replaceRowSound } from '../../../library/randomizers/instrumentRows';
import { applyEdit } from '../../../state/editor/editCommands';
import { FooterButton } from '../../overlay/FooterButton';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { useWindowLayout } from '../../useWindowLayout';
import type { EditorSheetProps } from '../editorProps';
import { SoundSheet } from './SoundSheet';

/** Each tap plays a sound and puts it in the row, so that it can be judged within the rhythm. */
export function SoundPicker({
  document,
  addsRow,
  onClose,
}: EditorSheetProps & { addsRow: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useWindowLayout();
  const undoGroupId = useId();
  // Every choice starts from this rhythm, so that trying a one-stroke instrument loses no strokes.
  const [initialRhythm] = useState(document.rhythm);
  const rowIndex = addsRow ? initialRhythm.tracks.length : document.selection.rowIndex;
  const soundId = document.rhythm.tracks[rowIndex]?.soundId;

  function chooseSound(chosenId: string): void {
    const rhythm = addsRow
      ? addInstrumentRow(initialRhythm, chosenId)
      : replaceRowSound(initialRhythm, rowIndex, chosenId);
    dispatch(applyEdit(() => rhythm, { undoGroupId, selection: { rowIndex } }));
  }

  return (
    <SoundSheet
      title={t('editor.sounds.title')}
      soundId={soundId}
      onChoose={chooseSound}
      onClose={onClose}
      footer={!isShort && <FooterButton label={t('editor.done')} tone="accent" onPress={onClose} />}
    />
  );
}
