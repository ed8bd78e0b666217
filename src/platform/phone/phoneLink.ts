// PLACEHOLDER
import type { LinkSession } from '../../ports/linkSession';

export function createPhoneLink(): LinkSession | null {
  return null;
}
