import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setTimeSignature } from '../../../music/edits/timingEdits';
import { STRAIGHT } from '../../../music/microtiming';
import { TIME_SIGNATURES } from '../../../music/rhythm';
import { MAX_BPM, MIN_BPM } from '../../../music/tempo';
import { applyEdit, changeRhythmTempo } from '../../../state/editor/editCommands';
import { Sheet } from '../../overlay/Sheet';
import { useAppDispatch, useSetting } from '../../storeHooks';
import { EditSlider } from '../controls/EditSlider';
import { SegmentedControl } from '../../controls/SegmentedControl';
import type { EditorSheetProps } from '../editorProps';
import { FeelField } from './FeelField';
import { Field } from './Field';
import { GridField } from './GridField';

export function TimingSheet({ document: { rhythm }, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [bpm] = useSetting('bpm');
  return (
    <Sheet title={t('editor.timing.title')} onClose={onClose}>
      <Field caption={t('editor.timing.meter')}>
        <SegmentedControl
          label={t('editor.timing.meter')}
          options={TIME_SIGNATURES.map((value) => ({ value, label: value }))}
          value={rhythm.timeSig}
          onChange={(timeSig) =>
            dispatch(applyEdit((current) => setTimeSignature(current, timeSig)))
          }
        />
      </Field>
      <GridField rhythm={rhythm} patternId="groove" />
      <Field caption={t('editor.timing.tempo')}>
        <EditSlider
          label={t('editor.timing.bpm')}
          value={rhythm.tempo ?? bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={(tempo, undoGroupId) => dispatch(changeRhythmTempo(tempo, undoGroupId))}
        />
      </Field>
      {rhythm.timeSig === '6/8' ? (
        <Field caption={t('editor.timing.noFeel')} />
      ) : (
        <FeelField feel={rhythm.feel ?? STRAIGHT} />
      )}
    </Sheet>
  );
}
