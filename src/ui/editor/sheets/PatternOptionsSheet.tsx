import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { findPattern, setPattern } from '../../../music/edits/patternAccess';
import { setPatternBars } from '../../../music/edits/patternEdits';
import { MAX_PATTERN_BARS } from '../../../music/rhythm';
import { applyEdit } from '../../../state/editor/editCommands';
import { Button } from '../../controls/Button';
import { ChoiceField } from '../../controls/ChoiceField';
import { Sheet } from '../../overlay/Sheet';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { getPatternName } from '../editorLabels';
import type { EditorSheetProps } from '../editorProps';
import { GridField } from './GridField';

const BAR_COUNTS = Array.from({ length: MAX_PATTERN_BARS }, (_, index) => index + 1);

/** The length and grid of the selected fill, intro or ending. */
export function PatternOptionsSheet({ document, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { patternId } = document.selection;
  const name = getPatternName(t, patternId);

  function removePattern(): void {
    onClose();
    dispatch(
      applyEdit((rhythm) => setPattern(rhythm, patternId, null), {
        selection: { patternId: 'groove' },
      }),
    );
  }

  return (
    <Sheet title={t('editor.patterns.options', { name })} onClose={onClose}>
      <ChoiceField
        label={t('editor.patterns.length')}
        values={BAR_COUNTS}
        getValueLabel={(count) => t('common.shortBars', { count })}
        value={findPattern(document.rhythm, patternId)?.bars ?? 1}
        onChange={(bars) =>
          dispatch(applyEdit((rhythm) => setPatternBars(rhythm, patternId, bars)))
        }
      />

      <GridField rhythm={document.rhythm} patternId={patternId} />
      <Button label={t('editor.patterns.remove', { name })} icon={Trash} onPress={removePattern} />
    </Sheet>
  );
}
