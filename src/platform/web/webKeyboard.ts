import type { Keyboard } from '../../ports/keyboard';

export function createWebKeyboard(): Keyboard {
  // A clicked control keeps the focus, but Space and the pedals should still run the transport.
  let keyboardFocusTarget: Element | null = null;
  window.addEventListener('focusin', () => {
    keyboardFocusTarget = document.querySelector(':focus-visible');
  });

  function isConsumedByPage(event: KeyboardEvent): boolean {
    if (event.ctrlKey || event.metaKey || event.altKey) return true;
    if (event.target instanceof HTMLInputElement || document.querySelector('[aria-modal]'))
      return true;
    const isCharacterKey = event.key.trim().length === 1;
    return !isCharacterKey && event.target === keyboardFocusTarget;
  }

  return {
    addKeyListener(listener) {
      let handledKey: string | null = null;
      const handleKeyDown = (event: KeyboardEvent): void => {
        if (isConsumedByPage(event)) return;
        // A held key or pedal acts once, and its repeats are suppressed.
        if (!event.repeat) handledKey = listener(event.key) ? event.key : null;
        if (event.key !== handledKey) return;
        event.preventDefault();
        event.stopPropagation();
      };
      window.addEventListener('keydown', handleKeyDown, { capture: true });
    },
  };
}
