export interface Keyboard {
  /**
   * Reports key presses that no text field, dialog or focused control consumes. `key` is a W3C key
   * value such as `PageDown`. The listener returns true if it handled the key.
   */
  addKeyListener(listener: (key: string) => boolean): void;
}
