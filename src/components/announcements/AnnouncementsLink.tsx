import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreAnnouncements } from '../../hooks/useCentreAnnouncements';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

export function AnnouncementsLink() {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const { data: announcements = [] } = useCentreAnnouncements();
  const unreadCount = announcements.filter(({ isRead }) => !isRead).length;
  return (
    <ListGroup>
      <ListRow
        title={t('title')}
        leading={<IconTile name="bullhorn-outline" tone="blue" />}
        subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
        onPress={() => navigation.navigate('Announcements')}
      />
    </ListGroup>
  );
}
