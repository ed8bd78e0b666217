import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteMapping } from '../../formats/midiImport/convertBar';
import { listAlternativeStrokes } from '../../library/sounds/catalog';
import { getNoteName } from '../../midi/noteMap';
import { AppText } from '../controls/AppText';
import { Field } from '../controls/Field';
import { Touchable } from '../controls/Touchable';
import { getInstrumentName, getSoundColor, getSoundName } from '../rhythm/soundDisplay';
import { useTranslation } from '../text/useTranslation';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { NoteSoundSheet } from './NoteSoundSheet';

interface MappingListProps {
  mappings: NoteMapping[];
  /** A null `soundId` leaves the note out. */
  onChange(noteNumber: number, soundId: string | null): void;
}

export function MappingList({ mappings, onChange }: MappingListProps): ReactElement {
  const { t } = useTranslation();
  const [openNoteNumber, setOpenNoteNumber] = useState<number | null>(null);
  const openMapping = mappings.find(({ noteNumber }) => noteNumber === openNoteNumber);
  return (
    <Field label={t('importing.sounds')}>
      {mappings.map((mapping) => (
        <MappingRow
          key={mapping.noteNumber}
          mapping={mapping}
          onPress={() => setOpenNoteNumber(mapping.noteNumber)}
        />
      ))}
      {openMapping && (
        <NoteSoundSheet
          mapping={openMapping}
          onChange={(soundId) => onChange(openMapping.noteNumber, soundId)}
          onClose={() => setOpenNoteNumber(null)}
        />
      )}
    </Field>
  );
}

function MappingRow({ mapping, onPress }: { mapping: NoteMapping; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { noteNumber, noteCount, soundId, isIncluded } = mapping;
  const dotColor = isIncluded && soundId ? getSoundColor(soundId) : colors.border;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <View style={styles.labels}>
        <AppText variant="label" color={isIncluded ? 'text' : 'textMuted'}>
          {describeSound(t, mapping)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('importing.note', {
            number: noteNumber,
            name: getNoteName(noteNumber),
            count: noteCount,
          })}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

function describeSound(t: TFunction, { soundId, isIncluded }: NoteMapping): string {
  if (!soundId) return t('importing.leftOut');
  const hasOtherStrokes = listAlternativeStrokes(soundId).length > 0;
  const sound = hasOtherStrokes ? getSoundName(t, soundId) : getInstrumentName(soundId);
  return isIncluded ? sound : t('importing.noRow', { sound });
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  labels: { flex: 1, gap: 2 },
});
