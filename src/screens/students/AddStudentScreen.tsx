import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useAddStudent, useStudents } from '../../hooks/useStudents';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';
import { hasErrorCode } from '../../services/ApiError';
import { AlreadyAddedFooter } from './AlreadyAddedFooter';
import { StudentFields } from './StudentFields';
import { useStudentForm } from './useStudentForm';

export function AddStudentScreen({ route }: MemberScreenProps<'AddStudent'>) {
  const { t } = useTranslation('students');
  const { user } = useMembership();
  const { data: students } = useStudents();
  const addStudent = useAddStudent();
  const [isAccountHolder, setIsAccountHolder] = useState(route.params?.isAccountHolder ?? false);
  const form = useStudentForm({
    firstName: isAccountHolder ? user.firstName : '',
    lastName: user.lastName,
    birthDate: '',
    medicalNote: '',
  });
  useGoBackWhen(addStudent.isSuccess);

  const isHolderAlreadyStudent = students?.some((student) => student.isAccountHolder);
  // An earlier attempt was saved although its response was lost, and the form has changed since.
  const isAlreadyAdded = hasErrorCode(addStudent.error, 'idempotency_key_reused');

  const changeIsAccountHolder = (value: boolean) => {
    setIsAccountHolder(value);
    const isFirstNameTyped = !['', user.firstName].includes(form.getValues('firstName'));
    if (!isFirstNameTyped) {
      form.setValue('firstName', value ? user.firstName : '', { shouldValidate: value });
    }
  };

  const submitForm = form.handleSubmit((values) =>
    addStudent.mutate(
      { ...values, isAccountHolder },
      { onSuccess: ({ firstName }) => showSuccessToast(t('add.success', { name: firstName })) },
    ),
  );

  return (
    <Screen
      header={<StackHeader title={t('add.title')} />}
      footer={
        isAlreadyAdded ? (
          <AlreadyAddedFooter />
        ) : (
          <SubmitFooter
            label={t('add.submit')}
            isBusy={addStudent.isPending || addStudent.isSuccess}
            error={addStudent.error}
            offlineMessage={t('form.offline')}
            onSubmit={submitForm}
          />
        )
      }
    >
      {(isAccountHolder || !isHolderAlreadyStudent) && (
        <ListGroup>
          <SwitchRow
            title={t('add.isAccountHolder')}
            subtitle={t('add.isAccountHolderHint')}
            leading={<IconTile name="account-outline" />}
            value={isAccountHolder}
            onChange={changeIsAccountHolder}
          />
        </ListGroup>
      )}
      <StudentFields form={form} isAccountHolder={isAccountHolder} />
      <DiscardGuard
        hasUnsavedChanges={form.formState.isDirty && !addStudent.isSuccess && !isAlreadyAdded}
      />
    </Screen>
  );
}
