import { getPatternMeter } from '../../music/edits/barEdits';
import type { Bar } from '../../music/transport/bar';
import type { EditorDocument } from '../../state/editor/editorSlice';
import { useAppSelector } from '../storeHooks';
import { usePlayhead } from '../usePlayhead';

/** The selected bar's number of steps while that bar is playing, and otherwise null. */
export function useCursorStepCount(): number | null {
  const document = useAppSelector((state) => state.editor.document);
  return usePlayhead(({ bar }) =>
    document && isSelectedBar(bar, document)
      ? getPatternMeter(document.rhythm, document.selection.patternId).stepsPerBar
      : null,
  );
}

/** Mirrors `createPreviewRhythm`, which plays a fill as the intro. */
function isSelectedBar(bar: Bar, { rhythm, selection, isBarLooping }: EditorDocument): boolean {
  if (bar.rhythm.id !== rhythm.id) return false;
  if (selection.patternId === 'groove' || isBarLooping) return bar.section === 'groove';
  const section = selection.patternId === 'ending' ? 'ending' : 'intro';
  return bar.section === section && bar.sectionBarIndex === selection.barIndex;
}
