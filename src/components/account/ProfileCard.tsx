import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../providers/MembershipContext';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Avatar } from '../students/Avatar';
import { Text } from '../text/Text';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user, membership, isHolder } = useMembership();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('profile.hint')}
      onPress={() => navigation.navigate('PersonalDetails')}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4 active:bg-surfaceMuted"
    >
      {!isLargeText && <Avatar name={user.firstName} tone="pink" size={48} />}
      <View className="flex-1">
        <Text variant="itemTitle">{`${user.firstName} ${user.lastName}`}</Text>
        <Text variant="caption" color="textMuted">
          {user.email}
        </Text>
        {!isHolder && (
          <Text variant="caption" color="textMuted">
            {t('profile.sharedBy', { name: membership.holderName })}
          </Text>
        )}
        {!user.isEmailConfirmed && (
          <View className="mt-1.5">
            <Pill tone="warning" label={t('profile.emailUnconfirmed')} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
