import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { useAnnouncementText } from './useAnnouncementText';

interface AnnouncementCardProps {
  announcement: Schema<'Announcement'>;
  onPress: () => void;
}

export function AnnouncementCard({ announcement, onPress }: AnnouncementCardProps) {
  const { t } = useTranslation('announcements');
  const { audience, date } = useAnnouncementText(announcement);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4 active:opacity-70"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {!announcement.isRead && <Pill tone="blue" label={t('new')} />}
          <Text variant="caption" color="textMuted" className="shrink">
            {t('caption', { audience, date })}
          </Text>
        </View>
        <Text variant="itemTitle">{announcement.title}</Text>
        <Text color="textMuted" numberOfLines={2}>
          {announcement.body.replace(/\s+/g, ' ')}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
