import type { ReactElement } from 'react';
import { setTimeSignature } from '../../../music/edits/timingEdits';
import { STRAIGHT } from '../../../music/microtiming';
import { TIME_SIGNATURES } from '../../../music/rhythm';
import { MAX_BPM, MIN_BPM } from '../../../music/tempo';
import { applyEdit, changeRhythmTempo } from '../../../state/editor/editCommands';
import { AppText } from '../../controls/AppText';
import { ChoiceField } from '../../controls/ChoiceField';
import { Field } from '../../controls/Field';
import { Sheet } from '../../overlay/Sheet';
import { useAppDispatch, useSetting } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { EditSlider } from '../controls/EditSlider';
import type { EditorSheetProps } from '../editorProps';
import { FeelField } from './FeelField';
import { GridField } from './GridField';

export function TimingSheet({ document: { rhythm }, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [bpm] = useSetting('bpm');
  return (
    <Sheet title={t('editor.timing.title')} onClose={onClose}>
      <ChoiceField
        label={t('editor.timing.meter')}
        values={TIME_SIGNATURES}
        getValueLabel={String}
        value={rhythm.timeSig}
        onChange={(timeSig) => dispatch(applyEdit((current) => setTimeSignature(current, timeSig)))}
      />

      <GridField rhythm={rhythm} patternId="groove" />
      <Field label={t('editor.timing.tempo')}>
        <EditSlider
          label={t('editor.timing.bpm')}
          value={rhythm.tempo ?? bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={(tempo, undoGroupId) => dispatch(changeRhythmTempo(tempo, undoGroupId))}
        />
      </Field>
      {rhythm.timeSig === '6/8' ? (
        <AppText variant="caption" color="textMuted">
          {t('editor.timing.noFeel')}
        </AppText>
      ) : (
        <FeelField feel={rhythm.feel ?? STRAIGHT} />
      )}
    </Sheet>
  );
}
