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
    // A deletion in one pass can free space for a write that failed earlier in that pass.
    let previousCount = Infinity;
    while (this.pendingChanges.size > 0 && this.pendingChanges.size < previousCount) {
      previousCount = this.pendingChanges.size;
      this.writePendingChanges();
    }
    this.onFlush(this.pendingChanges.size > 0);
  }

  /**
   * Writes `changes` in order, and reverts them if one fails. Returns the changes that remain in
   * storage: all, none or, if reverting fails too, the first few.
   */
  writeAllOrRevert(changes: RecordChange[]): RecordChange[] {
    const writes: { key: string; previousText: string | undefined }[] = [];
    for (const change of changes) {
      const key = getRecordKey(change.collection, change.id);
      const previousText = this.storage.getString(key);
      if (!this.tryWrite(key, encodeChange(change))) break;
      writes.push({ key, previousText });
    }
    if (writes.length < changes.length) {
      for (const { key, previousText } of [...writes].reverse()) {
        if (!this.tryWrite(key, previousText)) break;
        writes.pop();
      }
    }
    for (const { key } of writes) this.pendingChanges.delete(key);
    this.flushChanges();
    return changes.slice(0, writes.length);
  }

  private writePendingChanges(): void {
    let hasSongWriteFailed = false;
    for (const [key, change] of this.pendingChanges) {
      // A reorder renumbers songs in a sequence that is safe to interrupt, but not to permute.
      const isSongWrite = change.collection === 'songs' && change.value !== null;
      if ((isSongWrite && hasSongWriteFailed) || this.dependsOnPendingRhythm(change)) continue;
      if (this.tryWrite(key, encodeChange(change))) this.pendingChanges.delete(key);
      else if (isSongWrite) hasSongWriteFailed = true;
    }
  }

  private dependsOnPendingRhythm({ collection, id, value }: RecordChange): boolean {
    // Until its rhythm is written, a draft is the only stored copy of the edit.
    if (collection === 'drafts' && value === null)
      return this.pendingChanges.has(getRecordKey('rhythms', id));
    if (collection === 'pads' && value !== null) return this.isUnstoredRhythm(value);
    if (collection === 'songs' && value !== null)
      return value.parts.some(({ rhythmId }) => this.isUnstoredRhythm(rhythmId));
    return false;
  }

  private isUnstoredRhythm(rhythmId: string): boolean {
    const key = getRecordKey('rhythms', rhythmId);
    return this.pendingChanges.has(key) && this.storage.getString(key) === undefined;
  }

  /** An undefined `text` removes the key. */
  private tryWrite(key: string, text: string | undefined): boolean {
    try {
      if (text === undefined) this.storage.remove(key);
      else this.storage.set(key, text);
      return true;
    } catch {
      return false;
    }
  }
}

function encodeChange({ value }: RecordChange): string | undefined {
  return value === null ? undefined : encodeRecord(value);
}
