// PLACEHOLDER
import type { FileAccess } from '../../ports/files';

export function createPhoneFiles(): FileAccess {
  return {} as FileAccess;
}
