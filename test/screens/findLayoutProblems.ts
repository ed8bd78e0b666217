/**
 * Runs in the page, so it cannot use anything outside its body. Lists the layout problems of the
 * open sheet, or else of the screen. An ellipsis is allowed in a list row's caption, and in text that
 * contains one of `userTexts`.
 */
export function findLayoutProblems(userTexts: string[]): string[] {
  const MIN_TARGET_SIZE = 44;
  /** WCAG's minimum, for the editor's cells and row names. */
  const MIN_GRID_TARGET_SIZE = 24;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    'input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';
  const root = document.querySelector('[role=dialog]') ?? document.getElementById('root')!;
  const windowBox = new DOMRect(0, 0, innerWidth, innerHeight);
  const problems = new Set<string>();

  function reportProblem(type: string, element: Element) {
    problems.add(`${type}: ${(element.ariaLabel ?? element.textContent!).slice(0, 50)}`);
  }

  function intersectBoxes(first: DOMRect, second: DOMRect) {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const width = Math.max(0, Math.min(first.right, second.right) - left);
    return new DOMRect(left, top, width, Math.max(0, Math.min(first.bottom, second.bottom) - top));
  }

  function fitsInside(inner: DOMRect, outer: DOMRect) {
    const { width, height } = intersectBoxes(inner, outer);
    return inner.width - width < TOLERANCE && inner.height - height < TOLERANCE;
  }

  function listAncestors(element: Element): Element[] {
    return element === root ? [root] : [element, ...listAncestors(element.parentElement!)];
  }

  function getVisibleBox(element: Element, box: DOMRect) {
    return listAncestors(element)
      .filter((ancestor) => getComputedStyle(ancestor).overflow !== 'visible')
      .map((ancestor) => ancestor.getBoundingClientRect())
      .reduce(intersectBoxes, intersectBoxes(box, windowBox));
  }

  function findScrollView(element: Element) {
    return listAncestors(element).find((ancestor) =>
      /auto/.test(getComputedStyle(ancestor).overflow),
    );
  }

  function checkControl(control: Element) {
    const box = control.getBoundingClientRect();
    const isInGrid = /(step|passo|^Row|^Linha) \d+:/.test(control.ariaLabel ?? '');
    const minSize = isInGrid ? MIN_GRID_TARGET_SIZE : MIN_TARGET_SIZE;
    if (Math.min(box.width, box.height) < minSize - TOLERANCE) reportProblem('small', control);
    const isDisabled = !!control.closest('[aria-disabled=true]');
    // The arrow keys move within the grid.
    const isTabStop = (control as HTMLElement).tabIndex >= 0;
    if (!isTabStop && !isInGrid && !isDisabled) reportProblem('no tab stop', control);

    const visibleBox = getVisibleBox(control, box);
    const scrollView = findScrollView(control.parentElement!);
    // A pad is played without looking, so it must not need scrolling.
    const isPad = root.role !== 'dialog' && /^Pad \d:/.test(control.ariaLabel ?? '');
    const mayScroll = scrollView && !isPad;
    if (!fitsInside(box, visibleBox)) {
      if (!mayScroll) reportProblem('cut off', control);
      else if (scrollView.clientHeight < box.height - TOLERANCE)
        reportProblem('no room', scrollView);
    } else if (!isDisabled) {
      const topElement = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
      if (!control.contains(topElement)) reportProblem('covered', control);
    }
  }

  function getTextBoxes(text: Text, start = 0, end = text.length) {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()];
  }

  function checkText(text: Text) {
    const element = text.parentElement!;
    const visibleBoxes = getTextBoxes(text).map((box) => getVisibleBox(element, box));
    if (getComputedStyle(element).textOverflow === 'ellipsis') {
      const isTruncated =
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 2;
      const isUserText = userTexts.some((userText) => element.textContent!.includes(userText));
      const isRowCaption =
        element.matches('[aria-current] :last-child') && !!findScrollView(element);
      if (isTruncated && !isUserText && !isRowCaption) reportProblem('truncated', element);
    } else if (!findScrollView(element)) {
      const fits = getTextBoxes(text).every((box, index) => fitsInside(box, visibleBoxes[index]));
      if (!fits) reportProblem('cut off', element);
    }
    const controlBox = element.closest(CONTROL_SELECTOR)?.getBoundingClientRect();
    if (controlBox && visibleBoxes.some((box) => box.height > 0 && !fitsInside(box, controlBox))) {
      reportProblem('outside its control', element);
    }
    for (const { 0: word, index } of text.data.matchAll(/\p{L}+/gu)) {
      const lineTops = getTextBoxes(text, index, index + word.length).map(({ top }) => top);
      if (new Set(lineTops).size > 1) reportProblem(`line break inside "${word}"`, element);
    }
    return visibleBoxes.map((box) => ({ element, box }));
  }

  const elements = [...root.querySelectorAll('*')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );
  elements.filter((element) => element.matches(CONTROL_SELECTOR)).forEach(checkControl);
  const lines = elements
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap(checkText);
  lines.forEach((line, index) => {
    for (const other of lines.slice(0, index)) {
      const { width, height } = intersectBoxes(line.box, other.box);
      if (other.element !== line.element && width > TOLERANCE && height > line.box.height / 3)
        reportProblem('overlap', line.element);
    }
  });
  return [...problems];
}
