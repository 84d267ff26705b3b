import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCentreAnnouncements } from '../../hooks/useCentreAnnouncements';
import { AnnouncementsLink } from './AnnouncementsLink';

/** Sits above the thread, and gives its space back while the keyboard is open. */
export function PinnedAnnouncementsLink() {
  const { data: announcements = [] } = useCentreAnnouncements();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (announcements.length === 0 || isKeyboardVisible) {
    return null;
  }
  return (
    <View className="border-b border-border px-4 pb-3">
      <AnnouncementsLink />
    </View>
  );
}
