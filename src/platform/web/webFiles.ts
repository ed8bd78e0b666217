import type { FileAccess, FileType, OutgoingFile, PickedFile } from '../../ports/files';

/** Long enough for the browser to have started the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createWebFiles(): FileAccess {
  return { pickFile, createFile };
}

function pickFile({ mimeTypes, extensions }: FileType): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = [...extensions, ...mimeTypes].join(',');
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files![0]!;
      const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, byteCount: file.size, readBytes });
    });
    input.click();
  });
}

/** The parts are blobs, which the browser keeps outside the page's heap. */
async function createFile(name: string, mimeType: string): Promise<OutgoingFile> {
  let parts: Blob[] = [];
  return {
    async appendBytes(bytes) {
      parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    },
    async deliver() {
      const file = new Blob(parts, { type: mimeType });
      // A blob that the browser had no room for fails only when it is read.
      await file.slice(-1).arrayBuffer();
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file);
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    async discard() {
      parts = [];
    },
  };
}
