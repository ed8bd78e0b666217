import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addInstrumentRow, replaceRowSound } from '../../../library/randomizers/instrumentRows';
import { findSoundInstrument } from '../../../library/sounds/catalog';
import type { SoundFamily } from '../../../library/sounds/types';
import { applyEdit } from '../../../state/editor/editCommands';
import { auditionSound } from '../../../state/transport/transportCommands';
import { Button } from '../../controls/Button';
import { Sheet } from '../../overlay/Sheet';
import { useAppDispatch } from '../../storeHooks';
import { familyColors, spacing } from '../../theme';
import { useWindowLayout } from '../../useWindowLayout';
import { ChipGroup } from '../controls/ChipGroup';
import type { EditorSheetProps } from '../editorProps';
import { InstrumentList } from './InstrumentList';

const FAMILIES = Object.keys(familyColors) as SoundFamily[];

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
  const currentInstrument = soundId === undefined ? undefined : findSoundInstrument(soundId);
  const [family, setFamily] = useState(currentInstrument?.family ?? 'skin');

  function chooseSound(chosenId: string): void {
    const rhythm = addsRow
      ? addInstrumentRow(initialRhythm, chosenId)
      : replaceRowSound(initialRhythm, rowIndex, chosenId);
    dispatch(applyEdit(() => rhythm, { undoGroupId, selection: { rowIndex } }));
    dispatch(auditionSound(chosenId));
  }

  return (
    <Sheet
      isFullHeight
      title={t('editor.sounds.title')}
      onClose={onClose}
      footer={
        !isShort && (
          <Button
            label={t('editor.done')}
            tone="accent"
            onPress={onClose}
            style={styles.flexible}
          />
        )
      }
    >
      <View style={styles.families}>
        <ChipGroup
          label={t('editor.sounds.families')}
          options={FAMILIES.map((value) => ({
            value,
            label: t(`editor.sounds.${value}`),
            color: familyColors[value],
          }))}
          value={family}
          hasDots
          isWrapped
          onChange={setFamily}
        />
      </View>
      {/* The key resets the scroll position. */}
      <InstrumentList key={family} family={family} soundId={soundId} onChoose={chooseSound} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  families: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
