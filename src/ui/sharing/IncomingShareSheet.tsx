import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { getShareLinks } from '../../state/sharing/sourceCommands';
import { useAppDispatch } from '../storeHooks';
import { LazyDocumentSheet } from './LazyDocumentSheet';

/** Opens the share link that started the app, and any that arrives later. */
export function IncomingShareSheet(): ReactElement | null {
  const shareLinks = useAppDispatch()(getShareLinks());
  const [url, setUrl] = useState<string | null>(null);
  // On each mount, because Android can start a new activity for a link in a running process.
  useEffect(() => shareLinks.addLinkListener(setUrl), [shareLinks]);
  const source = useMemo(() => (url ? ({ type: 'link', text: url } as const) : null), [url]);
  if (!source) return null;

  function closeSheet(): void {
    shareLinks.dismissLink();
    setUrl(null);
  }

  return <LazyDocumentSheet key={url} source={source} onClose={closeSheet} />;
}
