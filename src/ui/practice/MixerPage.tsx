import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { listAudibleStripIds, listStripIds } from '../../playback/instrumentMix';
import { resetMix } from '../../state/practice/mixCommands';
import { selectInstrumentMix, selectMutedStripIds } from '../../state/practice/practiceSelectors';
import { selectShownRhythm } from '../../state/transport/transportSelectors';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { MixerStrip } from './MixerStrip';

export function MixerPage(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rhythm = useAppSelector(selectShownRhythm);
  const mix = useAppSelector(selectInstrumentMix);
  const mutedStripIds = useAppSelector(selectMutedStripIds);
  // Read once, so that a strip does not vanish under the finger that unmutes it.
  const [initialStripIds] = useState([...mutedStripIds, ...mix.soloStripIds]);

  const rhythmStripIds = listStripIds(rhythm);
  const audibleStripIds = listAudibleStripIds(rhythm, mix);
  const otherStripIds = [
    ...new Set([...initialStripIds, ...mutedStripIds, ...mix.soloStripIds]),
  ].filter((stripId) => !rhythmStripIds.includes(stripId));
  const renderStrip = (stripId: string): ReactElement => (
    <MixerStrip
      key={stripId}
      stripId={stripId}
      rhythm={rhythm}
      isAudible={audibleStripIds.includes(stripId)}
    />
  );
  return (
    <>
      {rhythmStripIds.map(renderStrip)}
      {otherStripIds.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('practice.mixer.otherRhythms')}
        </AppText>
      )}
      {otherStripIds.map(renderStrip)}
      <AppText variant="caption" color="textMuted">
        {t('practice.mixer.detail')}
      </AppText>
      <Button
        label={t('practice.mixer.reset')}
        icon={RotateCcw}
        onPress={() => dispatch(resetMix())}
      />
    </>
  );
}
