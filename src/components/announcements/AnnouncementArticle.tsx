import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { Pill } from '../feedback/Pill';
import { IconTile } from '../icons/IconTile';
import { Card } from '../lists/Card';
import { Text } from '../text/Text';
import { useAnnouncementText } from './useAnnouncementText';

export function AnnouncementArticle({ announcement }: { announcement: Schema<'Announcement'> }) {
  const { t } = useTranslation('announcements');
  const { centre } = useMembership();
  const { audience, date, time } = useAnnouncementText(announcement);
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3">
      <Text variant="stepTitle" role="heading">
        {announcement.title}
      </Text>
      <View accessible className="flex-row items-center gap-3">
        {!isLargeText && <IconTile name="bullhorn-outline" tone="blue" />}
        <View className="flex-1">
          <Text variant="captionStrong">{centre.name}</Text>
          <Text variant="caption" color="textMuted">
            {t('publishedAt', { date, time })}
          </Text>
        </View>
      </View>
      <Text selectable>{announcement.body}</Text>
      <Pill label={t('audience', { audience })} />
    </Card>
  );
}
