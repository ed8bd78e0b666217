import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import type { SharedMusic } from '../../formats/sharedMusic';
import {
  createPreview,
  playSharedMusic,
  saveSharedMusic,
  type SaveResult,
} from '../../state/sharing/sharedMusicCommands';
import { selectIsPreviewPlaying, stopPreview } from '../../state/transfer/previewCommands';
import { FooterButton } from '../overlay/FooterButton';
import { Sheet } from '../overlay/Sheet';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { RhythmPreview, SongPreview } from './MusicPreview';
import { ResultSheet, StorageFullSheet } from './ResultSheet';
import { UnknownSoundsText } from './UnknownSoundsText';

interface SharedMusicSheetProps {
  music: SharedMusic;
  onClose(): void;
}

/** A rhythm or song that someone has sent. Nothing is stored before Save. */
export function SharedMusicSheet({ music, onClose }: SharedMusicSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [preview] = useState(() => createPreview(music));
  const [result, setResult] = useState<SaveResult | null>(null);
  const isPlaying = useAppSelector(
    (state) => state.transfer.preview === preview && selectIsPreviewPlaying(state),
  );
  useEffect(() => () => dispatch(stopPreview()), [dispatch]);

  if (result?.status === 'storageFull') return <StorageFullSheet onClose={onClose} />;
  if (result) {
    const title = t(`sharing.preview.${result.status}Title`);
    const message = t(`sharing.preview.${music.kind}Location`, { name: result.name });
    return <ResultSheet title={title} result={message} onClose={onClose} />;
  }

  const rhythms = Object.values(preview.rhythms);
  return (
    <Sheet
      title={t(`sharing.preview.${music.kind}`)}
      onClose={onClose}
      footer={
        <>
          <FooterButton
            label={t(isPlaying ? 'sharing.preview.stop' : 'sharing.preview.play')}
            icon={isPlaying ? Square : Play}
            onPress={() => dispatch(isPlaying ? stopPreview() : playSharedMusic(preview))}
          />
          <FooterButton
            label={t('common.save')}
            tone="accent"
            onPress={() => setResult(dispatch(saveSharedMusic(music)))}
          />
        </>
      }
    >
      <UnknownSoundsText rhythms={rhythms} />
      {preview.song ? (
        <SongPreview song={preview.song} rhythms={preview.rhythms} />
      ) : (
        <RhythmPreview rhythm={rhythms[0]!} />
      )}
    </Sheet>
  );
}
