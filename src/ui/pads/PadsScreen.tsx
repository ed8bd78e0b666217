import { useState, type ReactElement } from 'react';
import { assignPad } from '../../state/pads/padCommands';
import { selectPadRhythm, selectPadRhythmId } from '../../state/pads/padSelectors';
import { ScreenHeader } from '../controls/ScreenHeader';
import { FooterButton } from '../overlay/FooterButton';
import { RhythmPicker } from '../rhythm/RhythmPicker';
import { useAppDispatch, useAppSelector, useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { AssignBankButton } from './AssignBankButton';
import { AssignPadButton } from './AssignPadButton';
import { PadGrid } from './PadGrid';
import { PerformanceButtons } from './PerformanceButtons';

export function PadsScreen(): ReactElement {
  const { t } = useTranslation();
  const [midiMode] = useSetting('midiMode');
  const [pickerPadIndex, setPickerPadIndex] = useState<number | null>(null);
  return (
    <>
      <ScreenHeader title={t('common.tabs.pads')} status={t(`pads.midiMode.${midiMode}`)}>
        <AssignPadButton onSelect={setPickerPadIndex} />
        <AssignBankButton />
      </ScreenHeader>
      <PadGrid onAssign={setPickerPadIndex} />
      <PerformanceButtons />
      {pickerPadIndex !== null && (
        <PadPicker padIndex={pickerPadIndex} onClose={() => setPickerPadIndex(null)} />
      )}
    </>
  );
}

function PadPicker({ padIndex, onClose }: { padIndex: number; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAssigned = useAppSelector((state) => selectPadRhythmId(state, padIndex) !== undefined);
  const rhythm = useAppSelector((state) => selectPadRhythm(state, padIndex));

  function assignRhythm(rhythmId: string | null): void {
    dispatch(assignPad(padIndex, rhythmId));
    onClose();
  }

  return (
    <RhythmPicker
      title={t('pads.padTitle', { number: padIndex + 1 })}
      currentRhythm={rhythm}
      footer={
        isAssigned && <FooterButton label={t('pads.clearPad')} onPress={() => assignRhythm(null)} />
      }
      onPick={({ id }) => assignRhythm(id)}
      onClose={onClose}
    />
  );
}
