import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { convertBar, type BarChoices } from '../../formats/midiImport/convertBar';
import { readDrumPart, type DrumPart } from '../../formats/midiImport/drumPart';
import type { MidiScore } from '../../formats/midiImport/midiScore';
import {
  chooseChannel,
  chooseSource,
  listChannels,
  type NoteSource,
} from '../../formats/midiImport/noteSource';
import { createImportPreview, saveImportedGroove } from '../../state/import/importCommands';
import { AppText } from '../controls/AppText';
import type { RhythmOpenerProps } from '../editor/editorProps';
import { FooterButton } from '../overlay/FooterButton';
import { Sheet } from '../overlay/Sheet';
import { RhythmWheel } from '../rhythm/RhythmWheel';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { useWindowLayout } from '../useWindowLayout';
import { BarFields } from './BarFields';
import { FitReport } from './FitReport';
import { ListenButton } from './ListenButton';
import { MappingList } from './MappingList';
import { SourceFields } from './SourceFields';

const WHEEL_SIZE = 104;
const SHORT_WINDOW_WHEEL_SIZE = 64;

interface ImportSheetProps extends RhythmOpenerProps {
  score: MidiScore;
  name: string;
  onClose(): void;
}

interface Selection extends BarChoices {
  source: NoteSource;
  part: DrumPart;
}

export function ImportSheet({ score, name, onOpen, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const channels = useMemo(() => listChannels(score), [score]);
  const [selection, setSelection] = useState(() =>
    createSelection(score, chooseSource(score, chooseChannel(score, channels))),
  );
  const { groove, mappings, warnings } = useMemo(
    () => convertBar(selection.part, selection),
    [selection],
  );
  const rhythm = useMemo(() => createImportPreview(groove, name), [groove, name]);
  const hasNotes = mappings.some(({ isIncluded }) => isIncluded);

  function updateChoices(changes: Partial<BarChoices>): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  /** The sheet stays open if the user declines to discard the edits of another rhythm. */
  function saveRhythm(): void {
    onOpen((dispatch) => {
      dispatch(saveImportedGroove(groove, name));
      onClose();
    });
  }

  // The full height keeps the bar control under the finger while the lists below it change.
  return (
    <Sheet
      isFullHeight
      title={t('importing.title')}
      onClose={onClose}
      footer={
        <>
          <ListenButton rhythm={rhythm} />
          <FooterButton
            label={t('importing.save')}
            tone="accent"
            disabled={!hasNotes}
            onPress={saveRhythm}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <RhythmWheel
            rhythm={rhythm}
            size={isShort ? SHORT_WINDOW_WHEEL_SIZE : WHEEL_SIZE}
            hasCursor
          />
          <View style={styles.labels}>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textMuted" isNumeric>
              {t('importing.summary', {
                timeSig: groove.timeSig,
                stepsPerBar: groove.stepsPerBar,
                tempo: groove.tempo,
              })}
            </AppText>
          </View>
        </View>
        <SourceFields
          score={score}
          channels={channels}
          source={selection.source}
          onChange={(source) => setSelection(createSelection(score, source))}
        />
        <BarFields
          bars={selection.part.bars}
          barIndex={selection.barIndex}
          groove={groove}
          onChange={updateChoices}
        />
        <FitReport warnings={warnings} hasNotes={hasNotes} />
        <MappingList
          mappings={mappings}
          onChange={(noteNumber, soundId) =>
            updateChoices({ soundChoices: { ...selection.soundChoices, [noteNumber]: soundId } })
          }
        />
      </ScrollView>
    </Sheet>
  );
}

function createSelection(score: MidiScore, source: NoteSource): Selection {
  const part = readDrumPart(score, source);
  return { source, part, barIndex: part.typicalBarIndex, soundChoices: {} };
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1, gap: spacing.xs },
});
