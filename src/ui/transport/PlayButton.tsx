import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { togglePlayback } from '../../state/transport/transportCommands';
import { selectIsPlaying, selectTransportRhythm } from '../../state/transport/transportSelectors';
import { IconButton } from '../controls/IconButton';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors, TOUCH_TARGET_SIZE } from '../theme';

export function PlayButton({ size = TOUCH_TARGET_SIZE }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const hasRhythm = useAppSelector((state) => selectTransportRhythm(state) !== undefined);
  return (
    <IconButton
      actsOnTouchDown
      label={isPlaying ? t('transport.stop') : t('transport.play')}
      icon={isPlaying ? Square : Play}
      color="onAccent"
      isIconFilled
      disabled={!isPlaying && !hasRhythm}
      onPress={() => dispatch(togglePlayback())}
      style={{ width: size, height: size, backgroundColor: colors.accent }}
    />
  );
}
