import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/account/PersonRow';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineCaption } from '../../components/feedback/OfflineCaption';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { getStudentTone } from '../../theme/colors';

export function StudentsScreen({ navigation }: MemberScreenProps<'Students'>) {
  const { t } = useTranslation('students');
  const isOnline = useIsOnline();
  const query = useStudents();
  const pullToRefresh = usePullToRefresh(query.refetch);

  const footer = query.data && (
    <>
      {!isOnline && <OfflineCaption message={t('list.offline')} />}
      <Button
        icon="plus"
        label={t('list.add')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('AddStudent')}
      />
      {!query.data.some((student) => student.isAccountHolder) && (
        <Button
          variant="secondary"
          label={t('list.addMyself')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AddStudent', { isAccountHolder: true })}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('list.title')} updatedAt={query.dataUpdatedAt} />}
      footer={footer}
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[206]} />}>
        {(students) =>
          students.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="account-child-outline" />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {students.map((student) => (
                <PersonRow
                  key={student.id}
                  name={student.firstName}
                  lastName={student.lastName}
                  subtitle={student.isAccountHolder ? t('list.you') : undefined}
                  tone={getStudentTone(student.colorIndex)}
                  onPress={() => navigation.navigate('EditStudent', { studentId: student.id })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryContent>
    </Screen>
  );
}
