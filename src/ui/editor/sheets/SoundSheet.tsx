import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSoundInstrument } from '../../../library/sounds/catalog';
import type { SoundFamily } from '../../../library/sounds/types';
import { auditionSound } from '../../../state/transport/transportCommands';
import { Sheet } from '../../overlay/Sheet';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { familyColors, spacing } from '../../theme';
import { useWindowLayout } from '../../useWindowLayout';
import { ChipGroup } from '../controls/ChipGroup';
import { InstrumentList } from './InstrumentList';

const FAMILIES = Object.keys(familyColors) as SoundFamily[];

interface SoundSheetProps {
  title: string;
  soundId: string | undefined;
  footer: ReactNode;
  onChoose(soundId: string): void;
  onClose(): void;
}

/** All instruments by family. Each tap chooses a sound and plays it. */
export function SoundSheet({ soundId, onChoose, ...sheetProps }: SoundSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isShort } = useWindowLayout();
  const currentInstrument = soundId === undefined ? undefined : findSoundInstrument(soundId);
  const [family, setFamily] = useState(currentInstrument?.family ?? 'skin');

  function chooseSound(chosenId: string): void {
    onChoose(chosenId);
    dispatch(auditionSound(chosenId));
  }

  return (
    <Sheet isFullHeight {...sheetProps}>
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
          isWrapped={!isShort}
          onChange={setFamily}
        />
      </View>
      {/* The key resets the scroll position. */}
      <InstrumentList key={family} family={family} soundId={soundId} onChoose={chooseSound} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  families: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
