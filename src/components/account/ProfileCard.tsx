import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import { formatEmail } from '../../utils/lineBreaks';
import { Pill } from '../feedback/Pill';
import { ListGroup } from '../lists/ListGroup';
import { Text } from '../text/Text';
import { LongWordScaleLimit } from './LongWordScaleLimit';
import { PersonRow } from './PersonRow';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user, membership, isHolder } = useMembership();
  return (
    <ListGroup>
      <PersonRow
        name={`${user.firstName} ${user.lastName}`}
        tone="pink"
        subtitle={formatEmail(user.email)}
        accessibilityHint={t('profile.hint')}
        onPress={() => navigation.navigate('PersonalDetails')}
      >
        {!isHolder && (
          <LongWordScaleLimit text={membership.holderName}>
            <Text variant="caption" color="textMuted">
              {t('profile.sharedBy', { name: membership.holderName })}
            </Text>
          </LongWordScaleLimit>
        )}
        {!user.isEmailConfirmed && (
          <View className="mt-1.5">
            <Pill tone="warning" label={t('profile.emailUnconfirmed')} />
          </View>
        )}
      </PersonRow>
    </ListGroup>
  );
}
