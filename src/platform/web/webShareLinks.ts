import { SHARE_LINK_PATTERN, type ShareLinks } from '../../ports/shareLinks';

export function createWebShareLinks(): ShareLinks {
  return {
    baseUrl: location.origin + location.pathname,
    sendLink: 'share' in navigator ? sendLink : null,
    copyLink: async (url) => navigator.clipboard.writeText(url),
    addLinkListener,
    dismissLink: () => history.replaceState(null, '', location.pathname + location.search),
  };
}

async function sendLink(url: string): Promise<void> {
  try {
    await navigator.share({ url });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

function addLinkListener(listener: (url: string) => void): () => void {
  const reportLink = (): void => {
    if (SHARE_LINK_PATTERN.test(location.hash)) listener(location.href);
  };
  reportLink();
  window.addEventListener('hashchange', reportLink);
  return () => window.removeEventListener('hashchange', reportLink);
}
