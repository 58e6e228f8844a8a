/** Opens URLs outside the app's own screens. */

import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

export interface LinksService {
  /** Opens an HTTP or HTTPS `url` in the in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Hands `url` to the app that handles it, such as mail or a store. Rejects if none does. */
  openExternalUrl: (url: string) => Promise<void>;
}

export function createLinksService(): LinksService {
  return {
    openWebPage: async (url) => {
      await openBrowserAsync(url);
    },
    openExternalUrl: async (url) => {
      await Linking.openURL(url);
    },
  };
}
