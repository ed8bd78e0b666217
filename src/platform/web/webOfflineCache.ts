// PLACEHOLDER
import type { OfflineCache } from '../../ports/offlineCache';

export function createWebOfflineCache(): OfflineCache | null {
  return null;
}
