import Metronome from 'lucide-react-native/icons/metronome';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import type { Rhythm } from '../../music/rhythm';
import { pickRhythm, toggleFavourite } from '../../state/rhythms/rhythmCommands';
import { selectCurrentRhythm, selectIsFavourite } from '../../state/rhythms/rhythmSelectors';
import type { RootState } from '../../state/rootReducer';
import { IconButton } from '../controls/IconButton';
import { RhythmRow } from '../rhythm/RhythmRow';
import { useAppDispatch, useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

export const GrooveRow = memo(function GrooveRow({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const highlight = useAppSelector((state) => selectHighlight(state, rhythm.id));
  const isFavourite = useAppSelector((state) => selectIsFavourite(state, rhythm));
  return (
    <RhythmRow rhythm={rhythm} highlight={highlight} onPress={() => dispatch(pickRhythm(rhythm))}>
      {highlight && rhythm.tempo !== undefined && <RhythmTempoButton rhythmBpm={rhythm.tempo} />}
      <IconButton
        role="checkbox"
        aria-checked={isFavourite}
        label={t('grooves.favourite', { name: rhythm.name })}
        icon={Star}
        color={isFavourite ? 'accent' : 'textMuted'}
        isIconFilled={isFavourite}
        hasBackground={false}
        onPress={() => dispatch(toggleFavourite(rhythm))}
      />
    </RhythmRow>
  );
});

function RhythmTempoButton({ rhythmBpm }: { rhythmBpm: number }): ReactElement | null {
  const { t } = useTranslation();
  const [bpm, setBpm] = useSetting('bpm');
  if (bpm === rhythmBpm) return null;
  return (
    <IconButton
      label={t('grooves.useTempo', { bpm: rhythmBpm })}
      icon={Metronome}
      color="accent"
      hasBackground={false}
      onPress={() => setBpm(rhythmBpm)}
    />
  );
}

function selectHighlight(state: RootState, rhythmId: string): 'current' | 'queued' | undefined {
  const { playingCue, queuedCue } = state.transport.status;
  if (rhythmId === (playingCue?.rhythmId ?? selectCurrentRhythm(state).id)) return 'current';
  return rhythmId === queuedCue?.rhythmId ? 'queued' : undefined;
}
