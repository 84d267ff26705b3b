import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

interface ToastCardProps {
  icon: IconName;
  message?: string;
}

export function ToastCard({ icon, message }: ToastCardProps) {
  useScreenReaderAnnouncement(message);
  return (
    <View className="w-[92%] flex-row items-center gap-3 rounded-card bg-text px-4 py-3.5">
      <Icon name={icon} color="background" />
      <Text variant="bodyStrong" color="background" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
