import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';

export function NoStudents() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="account-child" />}
      title={t('newFamily.title')}
      message={t('newFamily.message')}
      action={{ label: t('newFamily.action'), onPress: () => navigation.navigate('AddStudent') }}
    />
  );
}
