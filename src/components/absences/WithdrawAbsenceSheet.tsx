import { useTranslation } from 'react-i18next';
import { useWithdrawAbsence } from '../../hooks/useSessionDetail';
import { isConflict } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';

interface WithdrawAbsenceSheetProps {
  isVisible: boolean;
  detail: Schema<'SessionDetail'>;
  onClose: () => void;
}

export function WithdrawAbsenceSheet({ isVisible, detail, onClose }: WithdrawAbsenceSheetProps) {
  const { t } = useTranslation('absences');
  const withdrawAbsence = useWithdrawAbsence(detail.attendanceId);
  const name = detail.student.firstName;

  const confirmWithdrawal = () =>
    withdrawAbsence.mutate(undefined, {
      onSuccess: () => {
        showSuccessToast(t('withdraw.success', { name }));
        onClose();
      },
      onError: (error) => {
        if (isConflict(error)) {
          showErrorToast(error);
          onClose();
        }
      },
    });

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('withdraw.title', { name })}
      message={t(detail.credit ? 'withdraw.messageWithCredit' : 'withdraw.message', { name })}
      confirmLabel={t('withdraw.confirm', { name })}
      isBusy={withdrawAbsence.isPending}
      error={withdrawAbsence.error}
      onConfirm={confirmWithdrawal}
      onCancel={onClose}
    />
  );
}
