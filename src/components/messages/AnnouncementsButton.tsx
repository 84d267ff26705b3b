import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreAnnouncements } from '../../hooks/useCentreAnnouncements';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export function AnnouncementsButton() {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const { data: announcements = [] } = useCentreAnnouncements();
  const count = announcements.filter(({ isRead }) => !isRead).length;
  if (announcements.length === 0) {
    return null;
  }
  return (
    <View className="-ml-3 -mr-1.5">
      <IconButton
        icon="bullhorn-outline"
        color="blue"
        size={28}
        label={count > 0 ? `${t('title')}, ${t('unreadCount', { count })}` : t('title')}
        onPress={() => navigation.navigate('Announcements')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-0 top-0 min-w-5 items-center rounded-full bg-danger px-1 py-0.5"
        >
          <Text variant="label" color="surface" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}
