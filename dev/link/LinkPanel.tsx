// PLACEHOLDER
import type { LocalLinkSession } from './localLinkSession';

export function LinkPanel(_props: { link: LocalLinkSession }): null {
  return null;
}
