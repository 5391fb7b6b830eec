import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { LinksAdapter } from '../links';

export const links: LinksAdapter = {
  async openUrl(url) {
    await openURL(url);
  },
  canOpenUrl: canOpenURL,
  openSettings,
  async shareLink({ title, url }) {
    // Android's share sheet ignores `url`.
    const content =
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    await Share.share(content);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
