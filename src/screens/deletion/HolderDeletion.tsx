import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import {
  useDeletionStatus,
  useRequestDeletion,
  useWithdrawDeletion,
} from '../../hooks/useDeletion';
import { useMembership } from '../../providers/MembershipContext';
import { DeletionConsequences } from './DeletionConsequences';

export function HolderDeletion() {
  const { t } = useTranslation('deletion', { keyPrefix: 'holder' });
  const { user } = useMembership();
  const { formatLocalDate } = useCentreFormat();
  const query = useDeletionStatus();
  const requestDeletion = useRequestDeletion();
  const withdrawDeletion = useWithdrawDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  const keepAccount = () =>
    withdrawDeletion.mutate(undefined, { onSuccess: () => showSuccessToast(t('kept')) });

  const footer = query.data?.erasesAt ? (
    <SubmitFooter
      label={t('keep')}
      isBusy={withdrawDeletion.isPending}
      error={withdrawDeletion.error}
      onSubmit={keepAccount}
    />
  ) : (
    <SubmitFooter variant="danger" label={t('action')} onSubmit={() => setIsConfirming(true)} />
  );

  return (
    <Screen header={<StackHeader title={t('title')} />} footer={query.data && footer}>
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[28, 36, 272]} />}>
        {({ erasesAt, withdrawalDays }) =>
          erasesAt ? (
            <EmptyState
              illustration={<IconIllustration icon="timer-sand" tone="amber" />}
              title={t('scheduledTitle', { date: formatLocalDate(erasesAt, 'long') })}
              message={t('scheduledMessage')}
            />
          ) : (
            <>
              <DeletionConsequences withdrawalDays={withdrawalDays} />
              <ConfirmSheet
                isDestructive
                isVisible={isConfirming}
                title={t('confirmTitle', { name: user.firstName })}
                message={t('confirmMessage', { count: withdrawalDays })}
                confirmLabel={t('confirm')}
                isBusy={requestDeletion.isPending}
                error={requestDeletion.error}
                onConfirm={() =>
                  requestDeletion.mutate(undefined, { onSuccess: () => setIsConfirming(false) })
                }
                onCancel={() => setIsConfirming(false)}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
