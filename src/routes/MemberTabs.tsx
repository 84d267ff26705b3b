import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/icons/Icon';
import { useDataChangeEvents } from '../hooks/useDataChangeEvents';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOpenedNotification } from '../hooks/useOpenedNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useScreenReaderAnnouncement } from '../hooks/useScreenReaderAnnouncement';
import { useMembership } from '../providers/MembershipContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { useColors } from '../theme/ColorSchemeContext';
import { textStyles } from '../theme/typography';
import type { TabParamList } from './paramLists';
import { useTabBadges } from './useTabBadges';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  outlineIcon: IconName,
  filledIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? filledIcon : outlineIcon}
        color={focused ? 'primary' : 'textMuted'}
        size={26}
      />
    ),
  };
}

export function MemberTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isHolder } = useMembership();
  const badgesByTab = useTabBadges();
  useDataChangeEvents();
  usePushRegistration();
  useOpenedNotification();
  // Not in OfflineStrip, which every mounted screen renders.
  useScreenReaderAnnouncement(useIsOnline() ? undefined : t('offline.label'));

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: textStyles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        ...badgesByTab[route.name],
      })}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.home'), 'home-outline', 'home')}
      />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions(t('tabs.schedule'), 'calendar-blank-outline', 'calendar-blank')}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions(t('tabs.progress'), 'flag-variant-outline', 'flag-variant')}
      />
      {isHolder && (
        <Tabs.Screen
          name="Messages"
          component={MessagesScreen}
          options={createTabOptions(t('tabs.messages'), 'chat-outline', 'chat')}
        />
      )}
    </Tabs.Navigator>
  );
}
