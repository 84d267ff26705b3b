import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCredits } from '../../hooks/useCredits';
import { formatDate } from '../../utils/dates';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** Opens Credits. Renders nothing for a relative, or while no credit is available. */
export function CreditsNotice() {
  const { t } = useTranslation('absences');
  const navigation = useNavigation();
  const { data: credits = [] } = useCredits();
  const availableCredits = credits.filter((credit) => credit.status === 'available');
  const [firstToExpire] = availableCredits;
  if (!firstToExpire) {
    return null;
  }

  const count = availableCredits.length;
  const date = formatDate(firstToExpire.expiresOn, 'long');
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Credits')}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-successTint px-4 py-2.5 active:opacity-70"
    >
      <Icon name="ticket-confirmation-outline" color="success" size={24} />
      <View className="flex-1">
        <Text variant="bodyStrong" color="success">
          {t('credits.notice', { count })}
        </Text>
        <Text variant="caption">{t('credits.noticeExpiry', { count, date })}</Text>
      </View>
      <Icon name="chevron-right" color="success" />
    </Pressable>
  );
}
