import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { AwayForm } from './AwayForm';

export function AwayScreen({ route }: MemberScreenProps<'Away'>) {
  const { t } = useTranslation('away');
  const studentsQuery = useStudents();
  if (studentsQuery.data) {
    return <AwayForm params={route.params} students={studentsQuery.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryContent
        query={studentsQuery}
        skeleton={<Skeleton blockHeights={[28, 40, 52, 52, 52, 210]} />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
