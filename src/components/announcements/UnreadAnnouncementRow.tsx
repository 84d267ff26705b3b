import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

/** Opens the announcement, or the list when several are unread. */
export function UnreadAnnouncementRow({ count, latest }: Schema<'UnreadAnnouncements'>) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  return (
    <ListRow
      title={latest.title}
      subtitle={t('homeLabel', { count })}
      leading={<IconTile name="bullhorn-outline" tone="blue" />}
      onPress={() =>
        count === 1
          ? navigation.navigate('AnnouncementDetail', { announcementId: latest.id })
          : navigation.navigate('Announcements')
      }
    />
  );
}
