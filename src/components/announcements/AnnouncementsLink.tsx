import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreAnnouncements } from '../../hooks/useCentreAnnouncements';
import { Pill } from '../feedback/Pill';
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
        trailing={
          unreadCount > 0 && <Pill tone="blue" label={t('unreadCount', { count: unreadCount })} />
        }
        onPress={() => navigation.navigate('Announcements')}
      />
    </ListGroup>
  );
}
