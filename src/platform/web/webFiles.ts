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

/**
 * The bytes stream into one blob, which the browser keeps outside the page's heap. Blobs that are
 * built from arrays can fail in Chromium once they total 500 MB.
 */
async function createFile(name: string, mimeType: string): Promise<OutgoingFile> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const writer = writable.getWriter();
  const blob = new Response(readable, { headers: { 'Content-Type': mimeType } }).blob();
  return {
    async appendBytes(bytes) {
      // When storage is full, `blob` rejects and the write may never settle.
      await Promise.race([writer.write(bytes), blob]);
    },
    async deliver() {
      const [file] = await Promise.all([blob, writer.close()]);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file);
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    async discard() {
      await Promise.allSettled([writer.abort(), blob]);
    },
  };
}
