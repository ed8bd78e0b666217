import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { rotateSelectedRow } from '../../../state/editor/editCommands';
import { IconButton } from '../../controls/IconButton';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';

interface RotateButtonProps {
  stepCount: 1 | -1;
  style?: StyleProp<ViewStyle>;
}

export function RotateButton({ stepCount, style }: RotateButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <IconButton
      label={stepCount > 0 ? t('editor.wheels.rotateLater') : t('editor.wheels.rotateEarlier')}
      icon={stepCount > 0 ? RotateCw : RotateCcw}
      onPress={() => dispatch(rotateSelectedRow(stepCount))}
      style={style}
    />
  );
}
