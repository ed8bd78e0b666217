/**
 * A removed text field leaves its caret in the document. Since no label is selectable, Chromium
 * would then search the whole page for a valid caret position after every layout.
 */
export function clearStaleCaretOnFocus(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (!(target as Element).matches('input, textarea')) document.getSelection()?.removeAllRanges();
  });
}
