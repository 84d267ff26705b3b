import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LongWordScaleLimit } from '../../components/account/LongWordScaleLimit';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useLeaveAccount } from '../../hooks/useDeletion';
import { useIsLastMembership } from '../../hooks/useIsLastMembership';
import { useMembership } from '../../providers/MembershipContext';

export function RelativeDeletion() {
  const { t } = useTranslation('deletion', { keyPrefix: 'relative' });
  const { user, membership } = useMembership();
  const isLastMembership = useIsLastMembership();
  const leaveAccount = useLeaveAccount(isLastMembership);
  const [isConfirming, setIsConfirming] = useState(false);
  const context = isLastMembership ? undefined : 'leave';
  const holder = membership.holderName;

  return (
    <Screen
      header={<StackHeader title={t('title', { context })} />}
      footer={
        <SubmitFooter
          variant="danger"
          label={t('action', { context })}
          onSubmit={() => setIsConfirming(true)}
        />
      }
    >
      <LongWordScaleLimit text={holder}>
        <EmptyState
          illustration={<IconIllustration icon="hand-wave-outline" tone="amber" />}
          title={t('heading', { context })}
          message={t('message', { context, holder })}
        />
        <ConfirmSheet
          isDestructive
          isVisible={isConfirming}
          title={t('confirmTitle', { name: user.firstName })}
          message={t('confirmMessage', { holder })}
          confirmLabel={t('confirm', { context })}
          isBusy={leaveAccount.isPending}
          error={leaveAccount.error}
          onConfirm={() => leaveAccount.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      </LongWordScaleLimit>
    </Screen>
  );
}
