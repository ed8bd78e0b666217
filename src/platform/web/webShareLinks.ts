// PLACEHOLDER
import type { ShareLinks } from '../../ports/shareLinks';

export function createWebShareLinks(): ShareLinks | null {
  return null;
}
