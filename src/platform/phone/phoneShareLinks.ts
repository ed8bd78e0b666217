// PLACEHOLDER
import type { ShareLinks } from '../../ports/shareLinks';

export function createPhoneShareLinks(): ShareLinks | null {
  return null;
}
