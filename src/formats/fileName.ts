/** Path syntax, control characters, text-direction overrides and unpaired surrogates. */
const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Turns a user's name into a file name that is valid on every platform. */
export function createFileName(name: string, extension: string): string {
  const baseName = name
    .replace(FORBIDDEN_CHARACTERS, '-')
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1-');
  return `${baseName || '-'}${extension}`;
}
