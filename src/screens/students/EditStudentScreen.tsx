import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useStudentDetail } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { EditStudentForm } from './EditStudentForm';

export function EditStudentScreen({ route }: MemberScreenProps<'EditStudent'>) {
  const { t } = useTranslation('students');
  const query = useStudentDetail(route.params.studentId);
  if (query.data) {
    return <EditStudentForm student={query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('edit.title')} />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Skeleton blockHeights={[72, 76, 76, 76, 120]} />
      )}
    </Screen>
  );
}
