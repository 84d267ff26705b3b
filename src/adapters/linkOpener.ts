import { createURL, openURL } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { LinkOpener } from '../services/deviceInterfaces';

export const linkOpener: LinkOpener = {
  openWebPage: async (url) => void (await openBrowserAsync(url)),
  // An ephemeral session shares no cookies with Safari, so iOS does not ask permission to sign in.
  openPaymentPage: async (url) =>
    void (await openAuthSessionAsync(url, createURL('payment-return'), {
      preferEphemeralSession: true,
    })),
  openInOtherApp: async (url) => void (await openURL(url)),
};
