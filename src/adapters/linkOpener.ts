import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import type { LinkOpener } from '../services/deviceInterfaces';

export const linkOpener: LinkOpener = {
  openWebPage: async (url) => void (await openBrowserAsync(url)),
  openInOtherApp: async (url) => void (await openURL(url)),
};
