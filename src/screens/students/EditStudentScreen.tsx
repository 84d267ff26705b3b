import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSkeleton } from '../../components/account/FormSkeleton';
import { ErrorState } from '../../components/feedback/ErrorState';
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
        <FormSkeleton fieldCount={4}>
          <View className="h-[72px] w-[72px] self-center rounded-full bg-surfaceMuted" />
        </FormSkeleton>
      )}
    </Screen>
  );
}
