import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { showSuccessToast } from '../../components/feedback/toasts';
import type { useDeleteStudent } from '../../hooks/useStudents';
import { hasErrorCode } from '../../services/ApiError';

interface DeleteStudentSheetProps {
  isVisible: boolean;
  name: string;
  hasUnsavedChanges: boolean;
  deleteStudent: ReturnType<typeof useDeleteStudent>;
  onClose: () => void;
}

export function DeleteStudentSheet({
  isVisible,
  name,
  hasUnsavedChanges,
  deleteStudent,
  onClose,
}: DeleteStudentSheetProps) {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  // Leaving with unsaved changes would present the discard sheet while this one is closing.
  const isMessageOffered =
    !hasUnsavedChanges && hasErrorCode(deleteStudent.error, 'student_has_future_sessions');

  const confirmDeletion = () =>
    deleteStudent.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('delete.success', { name })),
    });

  const openMessages = () => {
    onClose();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Messages' }));
  };

  return (
    <ConfirmSheet
      isDestructive={!isMessageOffered}
      isVisible={isVisible}
      title={t('delete.title', { name })}
      message={t('delete.message', { name })}
      confirmLabel={t(isMessageOffered ? 'delete.messageCentre' : 'delete.confirm')}
      isBusy={deleteStudent.isPending}
      error={deleteStudent.error}
      onConfirm={isMessageOffered ? openMessages : confirmDeletion}
      onCancel={onClose}
    />
  );
}
