import type { FileAccess } from '../../src/ports/files';

export class MemoryFiles implements FileAccess {
  readonly deliveredFiles: { name: string; mimeType: string; bytes: Uint8Array }[] = [];
  /** What the next pick returns. Null is a cancelled picker. */
  fileToPick: { name: string; bytes: Uint8Array } | null = null;

  async pickFile() {
    if (!this.fileToPick) return null;
    const { name, bytes } = this.fileToPick;
    return { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  async createFile(name: string, mimeType: string) {
    const parts: Uint8Array[] = [];
    return {
      appendBytes: async (bytes: Uint8Array) => void parts.push(bytes.slice()),
      deliver: async () =>
        void this.deliveredFiles.push({ name, mimeType, bytes: Buffer.concat(parts) }),
      discard: async () => {},
    };
  }
}
