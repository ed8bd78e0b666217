export type DocumentProblem =
  | { type: 'empty' | 'foreign' | 'encoding' | 'syntax' | 'newerVersion' }
  | { type: 'noLink' | 'linkTruncated' | 'linkDamaged' | 'linkTooLong' }
  | { type: 'tooLarge'; maxMegabytes: number }
  | { type: 'invalidField'; path: string };

/** A backup, a shared file or a share link that cannot be read or written. */
export class DocumentError extends Error {
  constructor(readonly problem: DocumentProblem) {
    super(`Invalid document: ${JSON.stringify(problem)}`);
  }
}
