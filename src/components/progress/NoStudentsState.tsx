import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { LongWordScaleLimit } from '../account/LongWordScaleLimit';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';

export function NoStudentsState() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { isHolder, membership } = useMembership();
  const illustration = <IconIllustration icon="flag-outline" />;
  return isHolder ? (
    <EmptyState
      illustration={illustration}
      title={t('noStudents.holderTitle')}
      message={t('noStudents.holderMessage')}
      action={{ label: t('noStudents.action'), onPress: () => navigation.navigate('AddStudent') }}
    />
  ) : (
    <LongWordScaleLimit text={membership.holderName}>
      <EmptyState
        illustration={illustration}
        title={t('noStudents.relativeTitle')}
        message={t('noStudents.relativeMessage', { name: membership.holderName })}
      />
    </LongWordScaleLimit>
  );
}
