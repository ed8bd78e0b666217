import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSound, findSoundInstrument } from '../../../library/sounds/catalog';
import { ORNAMENTS } from '../../../music/rhythm';
import { chooseStroke } from '../../../state/editor/previewCommands';
import { AppText } from '../../controls/AppText';
import { IconButton } from '../../controls/IconButton';
import { Touchable } from '../../controls/Touchable';
import { getInstrumentName, getSoundColor } from '../../rhythm/soundDisplay';
import { useAppDispatch } from '../../storeHooks';
import { getStrokeName } from '../../text/getStrokeName';
import { useTranslation } from '../../text/useTranslation';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { useWindowLayout } from '../../useWindowLayout';
import { ChipGroup } from '../controls/ChipGroup';
import type { SheetOpenerProps } from '../editorProps';

interface RowToolbarProps extends SheetOpenerProps {
  soundId: string;
  stroke: string | null;
}

/** The selected row's sound, the stroke that a tap writes, and the way to the row's options. */
export function RowToolbar({ soundId, stroke, onOpenSheet }: RowToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide, isShort } = useWindowLayout();
  const instrument = getInstrumentName(soundId);
  const color = getSoundColor(soundId);
  const sounds = findSoundInstrument(soundId)?.sounds ?? [];
  const strokes = [...sounds.map((sound) => sound.stroke), ...ORNAMENTS];
  return (
    <View style={[styles.toolbar, isWide && isShort && styles.flexible]}>
      <Touchable
        aria-label={t('editor.row.changeSoundOf', { instrument })}
        onPress={() => onOpenSheet('changeSound')}
        style={styles.soundButton}
      >
        <AppText variant="small" numberOfLines={2} style={{ color }}>
          {instrument}
        </AppText>
      </Touchable>
      <View style={styles.flexible}>
        <ChipGroup
          key={soundId}
          label={t('editor.row.strokes')}
          options={strokes.map((value) => ({ value, label: getStrokeName(t, value), color }))}
          value={stroke ?? findSound(soundId)?.stroke}
          onChange={(value) => dispatch(chooseStroke(value))}
        />
      </View>
      <IconButton
        label={t('editor.row.options')}
        icon={SlidersHorizontal}
        onPress={() => onOpenSheet('row')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  soundButton: {
    width: 68,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
