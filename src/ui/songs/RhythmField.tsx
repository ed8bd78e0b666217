import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import { auditionPart } from '../../state/songs/partCommands';
import { selectIsPlaying } from '../../state/transport/transportSelectors';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { RhythmPicker } from '../rhythm/RhythmPicker';
import { RhythmRow } from '../rhythm/RhythmRow';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, radii } from '../theme';

interface RhythmFieldProps {
  /** Undefined if the part's rhythm has been deleted. */
  rhythm: Rhythm | undefined;
  /** The tempo of an audition. */
  bpm: number;
  onChange(rhythmId: string): void;
}

export function RhythmField({ rhythm, bpm, onChange }: RhythmFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function pickRhythm({ id }: Rhythm): void {
    setIsPickerOpen(false);
    onChange(id);
  }

  return (
    <View style={styles.field}>
      {rhythm ? (
        <RhythmRow rhythm={rhythm} onPress={openPicker}>
          <IconButton
            label={t('songs.partSheet.listen')}
            icon={Volume2}
            disabled={isPlaying}
            onPress={() => dispatch(auditionPart(rhythm.id, bpm))}
          />
          <IconButton
            label={t('songs.partSheet.changeRhythm')}
            icon={ChevronRight}
            hasBackground={false}
            onPress={openPicker}
          />
        </RhythmRow>
      ) : (
        <Button
          label={t('songs.partSheet.chooseRhythm')}
          icon={TriangleAlert}
          tone="danger"
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <RhythmPicker
          title={t('songs.partSheet.pickerTitle')}
          currentRhythm={rhythm}
          onPick={pickRhythm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radii.lg, backgroundColor: colors.surface },
});
