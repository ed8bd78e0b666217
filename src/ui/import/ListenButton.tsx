import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactElement } from 'react';
import type { Rhythm } from '../../music/rhythm';
import {
  playImportPreview,
  selectIsImportPlaying,
  updateImportPreview,
} from '../../state/import/importCommands';
import { stopPreview } from '../../state/transfer/previewCommands';
import { FooterButton } from '../overlay/FooterButton';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

/** Loops `rhythm`, follows its changes, and stops it on unmount. */
export function ListenButton({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsImportPlaying);

  useEffect(() => dispatch(updateImportPreview(rhythm)), [dispatch, rhythm]);
  useEffect(() => () => dispatch(stopPreview()), [dispatch]);

  return (
    <FooterButton
      label={t(isPlaying ? 'importing.stop' : 'importing.listen')}
      icon={isPlaying ? Square : Play}
      onPress={() => dispatch(isPlaying ? stopPreview() : playImportPreview(rhythm))}
    />
  );
}
