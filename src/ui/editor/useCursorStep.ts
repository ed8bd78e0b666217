import { getPatternMeter } from '../../music/edits/barEdits';
import type { Bar } from '../../music/transport/bar';
import type { EditorDocument } from '../../state/editor/editorSlice';
import { useAppSelector } from '../storeHooks';
import { usePlayhead } from '../usePlayhead';

/**
 * The step of the selected bar that is being heard, or null while that bar is not playing. The
 * caller renders on every step, so it must be a leaf component.
 */
export function useCursorStep(): number | null {
  const document = useAppSelector((state) => state.editor.document);
  return usePlayhead(({ bar, stepIndex }) => {
    if (!document || !isSelectedBar(bar, document)) return null;
    const { stepsPerBar } = getPatternMeter(document.rhythm, document.selection.patternId);
    return Math.floor((stepIndex * stepsPerBar) / bar.rhythm.stepsPerBar);
  });
}

/** Mirrors `createPreviewRhythm`, which plays a fill as the intro. */
function isSelectedBar(bar: Bar, { rhythm, selection, isBarLooping }: EditorDocument): boolean {
  if (bar.rhythm.id !== rhythm.id) return false;
  if (selection.patternId === 'groove' || isBarLooping) return bar.section === 'groove';
  const section = selection.patternId === 'ending' ? 'ending' : 'intro';
  return bar.section === section && bar.sectionBarIndex === selection.barIndex;
}
