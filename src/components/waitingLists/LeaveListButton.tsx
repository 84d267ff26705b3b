import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveWaitingList } from '../../hooks/useWaitingLists';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { showSuccessToast } from '../feedback/toasts';

interface LeaveListButtonProps {
  entry: Schema<'WaitingListEntry'>;
  onLeft?: () => void;
}

/** Leaves the list, which for an entry with an offer declines it. */
export function LeaveListButton({ entry, onLeft }: LeaveListButtonProps) {
  const { t } = useTranslation('waitingLists');
  const { formatWeekday } = useBookingOptionFormat();
  const isOnline = useIsOnline();
  const leaveMutation = useLeaveWaitingList();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = entry.offerExpiresAt ? 'decline' : 'leave';
  const name = entry.student.firstName;

  const leaveList = () =>
    leaveMutation.mutate(entry.id, {
      onSuccess: () => {
        setIsConfirming(false);
        showSuccessToast(t(`${action}.done`, { name }));
        onLeft?.();
      },
    });

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t(`${action}.action`)}
        isDisabled={!isOnline}
        onPress={() => {
          leaveMutation.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t(`${action}.title`, { name })}
        message={t(`${action}.message`, {
          name,
          weekday: formatWeekday(entry.weekday),
          startTime: entry.startTime,
        })}
        confirmLabel={t(`${action}.confirm`)}
        cancelLabel={t(`${action}.cancel`)}
        isBusy={leaveMutation.isPending}
        error={leaveMutation.error}
        onConfirm={leaveList}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
