import Dices from 'lucide-react-native/icons/dices';
import Drum from 'lucide-react-native/icons/drum';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { randomizeRow } from '../../../library/randomizers/randomizePattern';
import { removePatternTrack } from '../../../music/edits/barEdits';
import { createSilentPhrase } from '../../../music/edits/phraseEdits';
import { removeRow, updateRow } from '../../../music/edits/rowEdits';
import type { Track } from '../../../music/rhythm';
import { applyEdit, applyPhraseEdit, applyRandomEdit } from '../../../state/editor/editCommands';
import { Button } from '../../controls/Button';
import { Switch } from '../../controls/Switch';
import { Sheet } from '../../overlay/Sheet';
import { getInstrumentName } from '../../rhythm/soundDisplay';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { spacing } from '../../theme';
import { listBarRows } from '../barRows';
import { EditSlider } from '../controls/EditSlider';
import { EuclideanSlider } from '../controls/EuclideanSlider';
import { PhraseChart } from '../controls/PhraseChart';
import { RotateButton } from '../controls/RotateButton';
import type { EditorSheetProps } from '../editorProps';

const MIN_LEVEL_DB = -24;
const MAX_LEVEL_DB = 18;

export function RowSheet(props: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { rhythm, selection } = props.document;
  const { soundId, phrase, keepsGroove } = listBarRows(rhythm, selection)[selection.rowIndex]!;
  return (
    <Sheet title={getInstrumentName(soundId)} onClose={props.onClose}>
      <View style={styles.preview}>
        <RotateButton stepCount={-1} />
        <View style={styles.chart}>
          <PhraseChart rows={[{ soundId, steps: phrase.steps }]} />
        </View>
        <RotateButton stepCount={1} />
      </View>
      <EuclideanSlider phrase={phrase} />
      {selection.patternId === 'groove' ? (
        <RowSliders track={rhythm.tracks[selection.rowIndex]!} />
      ) : (
        <Switch
          label={t('editor.row.keepGroove')}
          detail={t('editor.row.keepGrooveDetail')}
          value={keepsGroove}
          onChange={(value) =>
            dispatch(value ? applyEdit(removePatternTrack) : applyPhraseEdit((groove) => groove))
          }
        />
      )}
      <RowActions {...props} />
    </Sheet>
  );
}

function RowSliders({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const jamPercent = Math.round(track.jamProbability * 100);
  const levelDb = Math.round(track.levelDb ?? 0);

  function changeRow(changes: Partial<Track>, undoGroupId: string): void {
    dispatch(
      applyEdit((rhythm, { rowIndex }) => updateRow(rhythm, rowIndex, changes), { undoGroupId }),
    );
  }

  return (
    <>
      <EditSlider
        label={t('editor.row.jamProbability')}
        value={jamPercent}
        valueText={t('editor.row.percent', { value: jamPercent })}
        onChange={(value, undoGroupId) => changeRow({ jamProbability: value / 100 }, undoGroupId)}
      />
      <EditSlider
        label={t('editor.row.level')}
        value={levelDb}
        valueText={t('editor.row.decibels', { value: levelDb })}
        min={MIN_LEVEL_DB}
        max={MAX_LEVEL_DB}
        onChange={(value, undoGroupId) => changeRow({ levelDb: value }, undoGroupId)}
      />
    </>
  );
}

function RowActions({ document, onOpenSheet, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function removeSelectedRow(): void {
    onClose();
    dispatch(applyEdit((rhythm, { rowIndex }) => removeRow(rhythm, rowIndex)));
  }

  const actions = [
    { label: t('editor.row.changeSound'), icon: Drum, onPress: () => onOpenSheet('changeSound') },
    {
      label: t('editor.row.randomize'),
      icon: Dices,
      onPress: () => dispatch(applyRandomEdit(randomizeRow)),
    },
    {
      label: t('editor.row.clear'),
      icon: Eraser,
      onPress: () => dispatch(applyPhraseEdit(({ steps }) => createSilentPhrase(steps.length))),
    },
    {
      label: t('editor.row.remove'),
      icon: Trash,
      disabled: document.rhythm.tracks.length === 1,
      onPress: removeSelectedRow,
    },
  ];
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  chart: { flex: 1, height: 38 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
