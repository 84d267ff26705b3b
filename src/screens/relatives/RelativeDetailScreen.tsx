import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Card } from '../../components/lists/Card';
import { Avatar } from '../../components/students/Avatar';
import { Text } from '../../components/text/Text';
import { useRelatives, useShareStudents } from '../../hooks/useRelatives';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { InvitationNotice } from './InvitationNotice';
import { RelativeStatusPill } from './RelativeStatusPill';
import { RevokeRelativeRow } from './RevokeRelativeRow';
import { SharedStudentsField } from './SharedStudentsField';

export function RelativeDetailScreen({ navigation, route }: MemberScreenProps<'RelativeDetail'>) {
  const { t } = useTranslation(['relatives', 'common']);
  const { relativeId } = route.params;
  const relativesQuery = useRelatives();
  const studentsQuery = useStudents();
  const shareStudents = useShareStudents(relativeId);
  const [editedIds, setEditedIds] = useState<string[]>();
  const relative = relativesQuery.data?.find(({ id }) => id === relativeId);

  const handleSaved = () => {
    setEditedIds(undefined);
    showSuccessToast(t('detail.saved'));
  };

  const footer = relative && editedIds && editedIds.length > 0 && (
    <SubmitFooter
      label={t('common:save')}
      isBusy={shareStudents.isPending}
      error={shareStudents.error}
      onSubmit={() => shareStudents.mutate(editedIds, { onSuccess: handleSaved })}
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('detail.title')} updatedAt={relativesQuery.dataUpdatedAt} />}
      footer={footer}
    >
      <QueryContent query={relativesQuery} skeleton={<Skeleton blockHeights={[168, 64, 64]} />}>
        {() =>
          relative ? (
            <>
              <Card className="items-center gap-2">
                <Avatar name={relative.name ?? relative.email} tone="pink" size={64} />
                <Text variant="section" className="max-w-full text-center">
                  {relative.name ?? relative.email}
                </Text>
                {relative.name !== null && (
                  <Text
                    variant="caption"
                    color="textMuted"
                    className="-mt-2 max-w-full text-center"
                  >
                    {relative.email}
                  </Text>
                )}
                <RelativeStatusPill status={relative.status} />
              </Card>
              <InvitationNotice relative={relative} />
              <QueryContent query={studentsQuery} skeleton={<Skeleton blockHeights={[64, 64]} />}>
                {(students) => (
                  <SharedStudentsField
                    students={students}
                    selectedIds={editedIds ?? relative.studentIds}
                    onChange={setEditedIds}
                  />
                )}
              </QueryContent>
              <RevokeRelativeRow relative={relative} onRevoked={() => navigation.goBack()} />
            </>
          ) : (
            <EmptyState
              illustration={<IconIllustration icon="account-off-outline" />}
              title={t('detail.goneTitle')}
              message={t('detail.goneMessage')}
              action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
