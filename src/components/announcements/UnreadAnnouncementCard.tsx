import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Icon } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';

/** Opens the announcement, or the list when several are unread. */
export function UnreadAnnouncementCard({ count, latest }: Schema<'UnreadAnnouncements'>) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() =>
        count === 1
          ? navigation.navigate('AnnouncementDetail', { announcementId: latest.id })
          : navigation.navigate('Announcements')
      }
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <IconTile name="bullhorn-outline" tone="blue" />
      <View className="flex-1">
        <Text variant="label" color="blue">
          {t('homeLabel', { count })}
        </Text>
        <Text variant="bodyStrong">{latest.title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {latest.body}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
