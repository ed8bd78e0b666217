import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Song } from '../../music/song';
import { getNewPartSettings, type PartSettings } from '../../music/songEdits';
import { selectCurrentRhythm } from '../../state/rhythms/rhythmSelectors';
import { addPart } from '../../state/songs/partCommands';
import { Button } from '../controls/Button';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { PartSheet } from './PartSheet';

interface AddPartButtonProps {
  song: Song;
  onAdded(partId: string): void;
  style: StyleProp<ViewStyle>;
}

export function AddPartButton({ song, onAdded, style }: AddPartButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groovesRhythmId = useAppSelector((state) => selectCurrentRhythm(state).id);

  function submitPart(settings: PartSettings): void {
    setIsSheetOpen(false);
    const partId = dispatch(addPart(song.id, settings));
    if (partId !== undefined) onAdded(partId);
  }

  return (
    <>
      <Button
        label={t('songs.addPart')}
        icon={Plus}
        tone={song.parts.length === 0 ? 'accent' : 'neutral'}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <PartSheet
          title={t('songs.addPart')}
          confirmLabel={t('songs.partSheet.add')}
          song={song}
          initialSettings={getNewPartSettings(song, groovesRhythmId)}
          onSubmit={submitPart}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
