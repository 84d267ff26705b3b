import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonRow } from '../../components/account/PersonRow';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRelatives, useShareStudents } from '../../hooks/useRelatives';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { formatEmail } from '../../utils/lineBreaks';
import { getRelativeName } from './getRelativeName';
import { InvitationNotice } from './InvitationNotice';
import { RelativeStatusPill } from './RelativeStatusPill';
import { RevokeRelativeRow } from './RevokeRelativeRow';
import { SharedStudentsField } from './SharedStudentsField';

function hasSameItems(left: string[], right: string[]): boolean {
  return left.length === right.length && left.every((item) => right.includes(item));
}

export function RelativeDetailScreen({ navigation, route }: MemberScreenProps<'RelativeDetail'>) {
  const { t } = useTranslation(['relatives', 'common']);
  const { relativeId } = route.params;
  const isOnline = useIsOnline();
  const relativesQuery = useRelatives();
  const studentsQuery = useStudents();
  const shareStudents = useShareStudents(relativeId);
  const [editedIds, setEditedIds] = useState<string[]>();
  const [isRevoked, setIsRevoked] = useState(false);
  useGoBackWhen(isRevoked);
  const relative = relativesQuery.data?.find(({ id }) => id === relativeId);
  const hasUnsavedChanges =
    relative !== undefined &&
    editedIds !== undefined &&
    !hasSameItems(editedIds, relative.studentIds);

  const handleSaved = () => {
    setEditedIds(undefined);
    showSuccessToast(t('detail.saved'));
  };

  const footer = hasUnsavedChanges && editedIds.length > 0 && (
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
      isFooterPinned={isOnline && !shareStudents.error}
    >
      <QueryContent query={relativesQuery} skeleton={<Skeleton blockHeights={[92, 64, 64]} />}>
        {() =>
          relative ? (
            <>
              <ListGroup>
                <PersonRow
                  name={getRelativeName(relative)}
                  tone={relative.status === 'active' ? 'pink' : 'amber'}
                  subtitle={relative.name === null ? undefined : formatEmail(relative.email)}
                >
                  <View className="mt-1.5">
                    <RelativeStatusPill status={relative.status} />
                  </View>
                </PersonRow>
              </ListGroup>
              <InvitationNotice relative={relative} />
              <QueryContent
                query={studentsQuery}
                skeleton={<Skeleton blockHeights={[24, 64, 64]} />}
              >
                {(students) => (
                  <SharedStudentsField
                    students={students}
                    selectedIds={editedIds ?? relative.studentIds}
                    onChange={setEditedIds}
                  />
                )}
              </QueryContent>
              <RevokeRelativeRow relative={relative} onRevoked={() => setIsRevoked(true)} />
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
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges && !isRevoked} />
    </Screen>
  );
}
