import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../providers/ServicesContext';

const SCREENS_BY_PATH = new Map<string, 'ResetPassword' | 'Invitation'>([
  ['reset-password', 'ResetPassword'],
  ['invitation', 'Invitation'],
]);

/** Reads `lapwing://<path>?token=…` and `https://<host>/<path>?token=…`. Other URLs give null. */
export function parseLink(url: string) {
  const [, path = '', query] = /\/([\w-]+)\/?\?([^#]*)/.exec(url) ?? [];
  const screenName = SCREENS_BY_PATH.get(path);
  const token = new URLSearchParams(query).get('token');
  return screenName && token ? { screenName, token } : null;
}

/**
 * Opens each link on top of the current screen. Call it above the navigation container, which
 * remounts on sign-in and would open the initial URL again. Pass the result as its `onReady`.
 */
export function useLinkNavigation(
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>,
): () => void {
  const { links } = useServices();
  const pendingLinkRef = useRef<ReturnType<typeof parseLink>>(null);

  const openPendingLink = useCallback(() => {
    const link = pendingLinkRef.current;
    if (link && navigationRef.isReady()) {
      pendingLinkRef.current = null;
      navigationRef.navigate(link.screenName, { token: link.token });
    }
  }, [navigationRef]);

  useEffect(() => {
    function handleUrl(url: string | null) {
      pendingLinkRef.current = parseLink(url ?? '') ?? pendingLinkRef.current;
      openPendingLink();
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, openPendingLink]);

  return openPendingLink;
}
