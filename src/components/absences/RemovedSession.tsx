import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import type { MemberParamList } from '../../routes/paramLists';
import { EmptyState } from '../feedback/EmptyState';
import { CalendarIllustration } from '../illustrations/CalendarIllustration';

export function RemovedSession() {
  const { t } = useTranslation('absences');
  const navigation = useNavigation<StackNavigationProp<MemberParamList>>();
  return (
    <EmptyState
      illustration={<CalendarIllustration hasPlusSign={false} />}
      title={t('session.removedTitle')}
      message={t('session.removedMessage')}
      action={{
        label: t('viewSchedule'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }),
      }}
    />
  );
}
