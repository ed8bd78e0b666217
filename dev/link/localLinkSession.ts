// PLACEHOLDER
import type { LinkSession } from '../../src/ports/linkSession';

export class LocalLinkSession implements LinkSession {
  readonly isPlaceholder = true;
}
