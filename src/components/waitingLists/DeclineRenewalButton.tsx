import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeclineRenewal } from '../../hooks/useRenewals';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';

interface DeclineRenewalButtonProps {
  renewal: Schema<'Renewal'>;
  onDeclined: () => void;
}

export function DeclineRenewalButton({ renewal, onDeclined }: DeclineRenewalButtonProps) {
  const { t } = useTranslation('waitingLists');
  const { formatWeekday } = useBookingOptionFormat();
  const isOnline = useIsOnline();
  const declineMutation = useDeclineRenewal();
  const [isConfirming, setIsConfirming] = useState(false);
  const { student, classId, weekday, startTime, heldUntil } = renewal;
  const values = { name: student.firstName, weekday: formatWeekday(weekday), startTime };

  const declineRenewal = () =>
    declineMutation.mutate(
      { studentId: student.id, classId },
      {
        onSuccess: () => {
          setIsConfirming(false);
          onDeclined();
        },
      },
    );

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t('renewal.decline.action')}
        isDisabled={!isOnline}
        onPress={() => {
          declineMutation.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isDestructive={heldUntil !== null}
        isVisible={isConfirming}
        title={t('renewal.decline.title', values)}
        message={t(heldUntil ? 'renewal.decline.heldMessage' : 'renewal.decline.message', values)}
        confirmLabel={t('renewal.decline.confirm')}
        isBusy={declineMutation.isPending}
        error={declineMutation.error}
        onConfirm={declineRenewal}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
