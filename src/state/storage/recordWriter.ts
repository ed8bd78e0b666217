import type { KeyValueStorage } from '../../ports/storage';
import { encodeRecord, getRecordKey } from './recordFormat';
import type { RecordChange } from './recordsSlice';

/** A moving slider changes its setting many times a second, so settings are written in batches. */
const SETTINGS_WRITE_DELAY_MS = 250;

/** Writes record changes, and keeps those that fail for the next attempt. */
export class RecordWriter {
  private readonly pendingChanges = new Map<string, RecordChange>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFlush: (hasFailed: boolean) => void,
  ) {}

  queueChanges(changes: RecordChange[]): void {
    for (const change of changes)
      this.pendingChanges.set(getRecordKey(change.collection, change.id), change);
    if (changes.some(({ collection }) => collection !== 'settings')) this.flushChanges();
    else this.timer ??= setTimeout(() => this.flushChanges(), SETTINGS_WRITE_DELAY_MS);
  }

  flushChanges(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    // A deletion in one pass can make room for a write that failed earlier in that pass.
    let previousCount = Infinity;
    while (this.pendingChanges.size > 0 && this.pendingChanges.size < previousCount) {
      previousCount = this.pendingChanges.size;
      for (const [key, change] of this.pendingChanges) {
        if (this.tryWrite(key, change)) this.pendingChanges.delete(key);
      }
    }
    this.onFlush(this.pendingChanges.size > 0);
  }

  private tryWrite(key: string, { collection, id, value }: RecordChange): boolean {
    // Until its rhythm is written, a draft is the only stored copy of the edit.
    const isOnlyCopy =
      collection === 'drafts' && this.pendingChanges.has(getRecordKey('rhythms', id));
    if (value === null && isOnlyCopy) return false;
    try {
      if (value === null) this.storage.remove(key);
      else this.storage.set(key, encodeRecord(value));
      return true;
    } catch {
      return false;
    }
  }
}
