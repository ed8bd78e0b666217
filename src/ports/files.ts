export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file can be refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileType {
  mimeTypes: string[];
  /** With the dot, such as `.mid`. */
  extensions: string[];
}

/** A file that is written in parts, so that it never has to fit in memory. */
export interface OutgoingFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Hands the file to the user: a download in a browser, the share sheet on a phone. */
  deliver(): Promise<void>;
  discard(): Promise<void>;
}

export interface FileAccess {
  /** Resolves with null if the user cancels. A browser requires a call from a press handler. */
  pickFile(fileType: FileType): Promise<PickedFile | null>;
  /** `name` must be valid on every file system. See `createFileName`. */
  createFile(name: string, mimeType: string): Promise<OutgoingFile>;
}
