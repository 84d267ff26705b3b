import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { inputPresets } from '../../components/inputs/inputPresets';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useInviteRelative } from '../../hooks/useRelatives';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/getErrorMessage';
import { emailSchema } from '../../utils/fieldSchemas';
import { formatEmail } from '../../utils/lineBreaks';
import { SharedStudentsField } from './SharedStudentsField';

const formSchema = z.object({ email: emailSchema });

export function InviteRelativeScreen({ navigation }: MemberScreenProps<'InviteRelative'>) {
  const { t } = useTranslation('relatives');
  const studentsQuery = useStudents();
  const inviteRelative = useInviteRelative();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const [chosenIds, setChosenIds] = useState<string[]>();
  useGoBackWhen(inviteRelative.isSuccess);

  const students = studentsQuery.data ?? [];
  const studentIds = chosenIds ?? students.map(({ id }) => id);

  const moveErrorToField = (error: Error) => {
    if (hasErrorCode(error, 'relative_already_added')) {
      form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
      inviteRelative.reset();
    }
  };
  const submitForm = form.handleSubmit(({ email }) => {
    if (studentIds.length > 0) {
      inviteRelative.mutate(
        { email, studentIds },
        {
          onSuccess: () => showSuccessToast(t('invite.success', { email: formatEmail(email) })),
          onError: moveErrorToField,
        },
      );
    }
  });

  return (
    <Screen
      header={<StackHeader title={t('invite.title')} />}
      footer={
        students.length > 0 && (
          <SubmitFooter
            label={t('invite.submit')}
            isBusy={inviteRelative.isPending}
            error={inviteRelative.error}
            onSubmit={submitForm}
          />
        )
      }
    >
      <QueryContent query={studentsQuery} skeleton={<Skeleton blockHeights={[76, 64, 64]} />}>
        {() =>
          students.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="account-child-outline" />}
              title={t('invite.noStudentsTitle')}
              message={t('invite.noStudentsMessage')}
              action={{
                label: t('invite.addStudent'),
                onPress: () => navigation.navigate('AddStudent'),
              }}
            />
          ) : (
            <>
              <TextField
                control={form.control}
                name="email"
                label={t('invite.email')}
                hint={t('invite.emailHint')}
                {...inputPresets.email}
                autoComplete="off"
                returnKeyType="done"
              />
              <SharedStudentsField
                students={students}
                selectedIds={studentIds}
                onChange={setChosenIds}
              />
            </>
          )
        }
      </QueryContent>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !inviteRelative.isSuccess} />
    </Screen>
  );
}
