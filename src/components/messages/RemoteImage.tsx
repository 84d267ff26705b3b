import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesContext';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface RemoteImageProps {
  /** A path on the API. */
  path: string;
  contentFit: ImageContentFit;
  label: string;
}

/** A failed download is tried again when the access token or the online state changes. */
export function RemoteImage({ path, contentFit, label }: RemoteImageProps) {
  const { t } = useTranslation('messages');
  const { api, apiUrl, tokenStore } = useServices();
  const isOnline = useIsOnline();
  const headers = useStore(
    tokenStore,
    useShallow(() => api.getAuthHeaders()),
  );
  const source = useMemo(
    () => ({ uri: apiUrl + path, cacheKey: path, headers }),
    [apiUrl, path, headers],
  );
  const attemptKey = [path, headers.Authorization, isOnline].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  function handleError() {
    setFailedAttemptKey(attemptKey);
    // The download bypasses the API client, which is what refreshes an expired access token.
    if (isOnline) {
      void Promise.allSettled([api.request('GET /v1/connection')]);
    }
  }

  if (failedAttemptKey === attemptKey) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-2">
        <Icon name="image-off-outline" size={28} />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('photo.failed')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={path}
      contentFit={contentFit}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      onLoad={() => setFailedAttemptKey(undefined)}
      onError={handleError}
    />
  );
}
