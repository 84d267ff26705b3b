import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { Avatar } from '../students/Avatar';
import { Text } from '../text/Text';

interface TabHeaderProps {
  caption?: string;
  title: string;
  action?: ReactNode;
  /** `dataUpdatedAt` of the tab's query, for the offline strip. */
  updatedAt: number;
}

export function TabHeader({ caption, title, action, updatedAt }: TabHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMembership();
  return (
    <View>
      <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
        <View className="flex-1">
          {caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
          <Text variant="screenTitle" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {action}
        <Pressable
          role="button"
          aria-label={t('openAccount')}
          hitSlop={4}
          className="active:opacity-70"
          onPress={() => navigation.navigate('Account')}
        >
          <Avatar name={user.firstName} tone="pink" size={44} />
        </Pressable>
      </View>
      <OfflineStrip updatedAt={updatedAt} />
    </View>
  );
}
