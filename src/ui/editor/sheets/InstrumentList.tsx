import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { INSTRUMENTS } from '../../../library/sounds/catalog';
import type { SoundFamily } from '../../../library/sounds/types';
import { AppText } from '../../controls/AppText';
import { Touchable } from '../../controls/Touchable';
import { getCurrentItemProps } from '../../reactNativeWeb';
import { getStrokeName } from '../../text/getStrokeName';
import { useTranslation } from '../../text/useTranslation';
import { colors, familyColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { ChipGroup } from '../controls/ChipGroup';

interface InstrumentListProps {
  family: SoundFamily;
  /** The row's sound. Its instrument expands to offer each stroke as the row's default. */
  soundId: string | undefined;
  onChoose(soundId: string): void;
}

export function InstrumentList({ family, soundId, onChoose }: InstrumentListProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasChosenRef = useRef(false);
  const color = familyColors[family];

  /** Brings the row's instrument into view when the list opens, but never moves it under a finger. */
  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - TOUCH_TARGET_SIZE);
    if (!hasChosenRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function chooseSound(chosenId: string): void {
    hasChosenRef.current = true;
    onChoose(chosenId);
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {INSTRUMENTS.filter((instrument) => instrument.family === family).map(
        ({ id, name, sounds }) => {
          const currentSound = sounds.find((sound) => sound.id === soundId);
          const options = sounds.map((sound) => ({
            value: sound.id,
            label: getStrokeName(t, sound.stroke),
            color,
          }));
          return (
            <View
              key={id}
              onLayout={currentSound && scrollToItem}
              style={[styles.item, currentSound && { borderColor: color }]}
            >
              <Touchable
                {...getCurrentItemProps(currentSound !== undefined)}

                onPress={() => chooseSound((currentSound ?? sounds[0]!).id)}
                style={styles.labels}
              >
                <AppText variant="strong">{name}</AppText>
                <AppText variant="caption" color="textMuted" numberOfLines={1}>
                  {currentSound
                    ? t('editor.sounds.defaultStroke')
                    : options.map(({ label }) => label).join(' · ')}
                </AppText>
              </Touchable>
              {currentSound && (
                <View style={styles.strokes}>
                  <ChipGroup
                    label={t('editor.sounds.defaultStroke')}
                    options={options}
                    value={soundId}
                    isWrapped
                    onChange={chooseSound}
                  />
                </View>
              )}
            </View>
          );
        },
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: spacing.lg },
  item: {
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  labels: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  strokes: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
