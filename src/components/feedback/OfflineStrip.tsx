import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** `updatedAt` is a query's `dataUpdatedAt`, which is 0 when it has never loaded. */
export function OfflineStrip({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { today, getLocalDate, formatLocalDate, formatTime } = useCentreFormat();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }

  const datePrefix =
    getLocalDate(updatedAt) === today ? '' : `${formatLocalDate(updatedAt, 'short')}, `;
  const label =
    updatedAt > 0
      ? t('offline.lastUpdated', { time: datePrefix + formatTime(updatedAt) })
      : t('offline.label');
  return (
    <View className="mb-3 flex-row items-center justify-center gap-2 bg-surfaceMuted px-4 py-2">
      <Icon name="cloud-off-outline" size={16} />
      <Text variant="captionStrong" color="textMuted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
