import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking, Share } from 'react-native';
import { webAppUrl } from '../../../app.json';
import { SHARE_LINK_PATTERN, type ShareLinks } from '../../ports/shareLinks';

/** Registered in Info.plist and AndroidManifest.xml. */
const APP_URL_SCHEME = 'braziliandrummachine';

export function createPhoneShareLinks(): ShareLinks {
  let isInitialUrlDismissed = false;
  // While the app is in the background, Android can start a new activity with a new initial URL.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') isInitialUrlDismissed = false;
  });

  function addLinkListener(listener: (url: string) => void): () => void {
    // Other URLs open the app too, such as that of Audiobus.
    const reportLink = (url: string | null | undefined): void => {
      if (url && SHARE_LINK_PATTERN.test(url)) listener(url);
    };
    if (!isInitialUrlDismissed) void Linking.getInitialURL().then(reportLink);
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    return () => subscription.remove();
  }

  return {
    baseUrl: webAppUrl || `${APP_URL_SCHEME}://open`,
    // Android's share sheet takes only `message`.
    sendLink: async (url) => void (await Share.share({ message: url })),
    copyLink: async (url) => Clipboard.setString(url),
    addLinkListener,
    dismissLink() {
      isInitialUrlDismissed = true;
    },
  };
}
