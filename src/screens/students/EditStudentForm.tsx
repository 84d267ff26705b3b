import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { StudentAvatar } from '../../components/students/StudentAvatar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useDeleteStudent, useUpdateStudent } from '../../hooks/useStudents';
import type { Schema } from '../../services/apiTypes';
import { DeleteStudentSheet } from './DeleteStudentSheet';
import { StudentFields } from './StudentFields';
import { useStudentForm } from './useStudentForm';

export function EditStudentForm({ student }: { student: Schema<'StudentDetail'> }) {
  const { t } = useTranslation(['students', 'common']);
  const isOnline = useIsOnline();
  const updateStudent = useUpdateStudent(student.id);
  const deleteStudent = useDeleteStudent(student.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { firstName: name, lastName, birthDate, medicalNote } = student;
  const form = useStudentForm({
    firstName: name,
    lastName,
    birthDate,
    medicalNote: medicalNote ?? '',
  });
  const isFinished = updateStudent.isSuccess || deleteStudent.isSuccess;
  useGoBackWhen(isFinished);

  const submitForm = form.handleSubmit((values) =>
    updateStudent.mutate(values, {
      onSuccess: ({ firstName }) => showSuccessToast(t('edit.success', { name: firstName })),
    }),
  );

  const openDeletionSheet = () => {
    deleteStudent.reset();
    setIsConfirmingDeletion(true);
  };

  return (
    <Screen
      header={<StackHeader title={t('edit.title')} />}
      footer={
        <SubmitFooter
          label={t('common:save')}
          isBusy={updateStudent.isPending || updateStudent.isSuccess}
          error={updateStudent.error}
          offlineMessage={t('form.offline')}
          onSubmit={submitForm}
        />
      }
    >
      <View className="items-center">
        <StudentAvatar student={student} size={72} />
      </View>
      <StudentFields form={form} isAccountHolder={student.isAccountHolder} />
      {isOnline && (
        <ListGroup>
          <ListRow
            isDestructive
            title={t('delete.action', { name })}
            leading={<IconTile name="trash-can-outline" tone="danger" />}
            onPress={openDeletionSheet}
          />
        </ListGroup>
      )}
      <DeleteStudentSheet
        isVisible={isConfirmingDeletion && !isFinished}
        name={name}
        hasUnsavedChanges={form.formState.isDirty}
        deleteStudent={deleteStudent}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
