import { addEventListener, getInitialURL } from 'expo-linking';
import type { LinkReceiver } from '../services/deviceInterfaces';

export const linkReceiver: LinkReceiver = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
