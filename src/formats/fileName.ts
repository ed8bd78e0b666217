/** Turns a user's name into a file name that is valid on every platform. */
export function createFileName(name: string, extension: string): string {
  const baseName = name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-').replace(/^[.\s]+|[.\s]+$/g, '');
  return `${baseName || '-'}${extension}`;
}
