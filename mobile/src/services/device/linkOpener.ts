import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from '../Services';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};
