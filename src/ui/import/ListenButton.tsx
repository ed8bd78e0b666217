import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Rhythm } from '../../music/rhythm';
import {
  playImportPreview,
  selectIsImportPlaying,
  updateImportPreview,
} from '../../state/import/importCommands';
import { stopPreview } from '../../state/transfer/previewCommands';
import { Button } from '../controls/Button';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface ListenButtonProps {
  rhythm: Rhythm;
  style: StyleProp<ViewStyle>;
}

/** Loops `rhythm`, follows its changes, and stops it on unmount. */
export function ListenButton({ rhythm, style }: ListenButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsImportPlaying);

  useEffect(() => dispatch(updateImportPreview(rhythm)), [dispatch, rhythm]);
  useEffect(() => () => dispatch(stopPreview()), [dispatch]);

  return (
    <Button
      label={t(isPlaying ? 'importing.stop' : 'importing.listen')}
      icon={isPlaying ? Square : Play}
      onPress={() => dispatch(isPlaying ? stopPreview() : playImportPreview(rhythm))}
      style={style}
    />
  );
}
