import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { LongWordScaleLimit } from '../account/LongWordScaleLimit';
import { EmptyState } from '../feedback/EmptyState';
import { CalendarIllustration } from '../illustrations/CalendarIllustration';

export function NoUpcomingClasses() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { isHolder, membership } = useMembership();
  const illustration = <CalendarIllustration hasPlusSign={isHolder} />;

  return isHolder ? (
    <EmptyState
      illustration={illustration}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('bookClass'), onPress: () => navigation.navigate('BookClass') }}
    />
  ) : (
    <LongWordScaleLimit text={membership.holderName}>
      <EmptyState
        illustration={illustration}
        title={t('empty.relativeTitle')}
        message={t('empty.relativeMessage', { name: membership.holderName })}
      />
    </LongWordScaleLimit>
  );
}
