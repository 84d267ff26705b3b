import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useHome } from '../hooks/useHome';
import { useColors } from '../theme/ColorSchemeContext';
import { fontFamilies } from '../theme/typography';
import type { TabParamList } from './paramLists';

const MAX_BADGE_COUNT = 99;

function createBadgeOptions(
  count: number,
  accessibilityLabel: string,
  colors: { backgroundColor: string; color: string },
): BottomTabNavigationOptions {
  if (count === 0) {
    return {};
  }
  return {
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarBadgeStyle: { ...colors, fontFamily: fontFamilies.bold, fontSize: 11, end: -9 },
    tabBarAccessibilityLabel: accessibilityLabel,
  };
}

export function useTabBadges(): Partial<Record<keyof TabParamList, BottomTabNavigationOptions>> {
  const { t } = useTranslation('home');
  const colors = useColors();
  const { unreadMessageCount = 0, unseenAwardCount = 0 } = useHome().data ?? {};
  return {
    Messages: createBadgeOptions(
      unreadMessageCount,
      t('messages.tab', { count: unreadMessageCount }),
      { backgroundColor: colors.danger, color: colors.surface },
    ),
    Progress: createBadgeOptions(unseenAwardCount, t('awards.tab', { count: unseenAwardCount }), {
      backgroundColor: colors.violet,
      color: colors.surface,
    }),
  };
}
