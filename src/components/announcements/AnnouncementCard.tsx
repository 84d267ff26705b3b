import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-1 rounded-card bg-surface p-4 active:opacity-70"
    >
      <View
        className={clsx('gap-x-2 gap-y-1', !isLargeText && 'flex-row items-start justify-between')}
      >
        <Text variant="itemTitle" className="shrink">
          {announcement.title}
        </Text>
        {!announcement.isRead && (
          <View>
            <Pill tone="blue" label={t('new')} />
          </View>
        )}
      </View>
      <Text color="textMuted" numberOfLines={isLargeText ? 3 : 2}>
        {announcement.body.replace(/\s+/g, ' ')}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="captionStrong" color="textMuted" className="flex-1">
          {t('caption', { audience, date })}
        </Text>
        {!isLargeText && <Icon name="chevron-right" />}
      </View>
    </Pressable>
  );
}
