import { createLazySheet } from '../crash/createLazySheet';

/** Loaded on first use, so that the decoders do not delay the first sound. */
export const LazyDocumentSheet = createLazySheet(() => import('./DocumentSheet'));
