import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingOverview } from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OverdueBanner } from '../billing/OverdueBanner';
import { PendingPaymentNotice } from '../billing/PendingPaymentNotice';
import { Button } from '../buttons/Button';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { StepHeader } from './StepHeader';

interface BookingStepProps extends PropsWithChildren {
  /** Undefined for a booking that skips the earlier steps. */
  stepNumber?: number;
  /** Shown above the button. A footer without it is short enough to stay pinned with large text. */
  summary?: ReactNode;
  continueLabel?: string;
  isBusy?: boolean;
  /** False omits the footer, while the content is loading, has failed or offers no choice. */
  hasFooter?: boolean;
  /** Undefined disables the button, while the step has no answer. */
  onContinue: (() => void) | undefined;
}

/** The frame of every step. It blocks the step while the account is overdue or the app is offline. */
export function BookingStep({
  stepNumber,
  summary,
  continueLabel,
  isBusy,
  hasFooter = true,
  onContinue,
  children,
}: BookingStepProps) {
  const { t } = useTranslation(['booking', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: billing } = useBillingOverview();
  const overdueAmount = billing?.overdueSince ? billing.overdueAmount : null;
  // A reserved class is listed as already booked, so its unfinished payment must be within reach.
  const pendingPayment = billing?.pendingPayments.find(({ purpose }) => purpose === 'booking');
  return (
    <Screen
      isFooterPinned={!summary}
      header={
        stepNumber ? <StepHeader stepNumber={stepNumber} /> : <StackHeader title={t('title')} />
      }
      footer={
        hasFooter && (
          <>
            {summary}
            <Button
              label={continueLabel ?? t('common:continue')}
              isBusy={isBusy}
              isDisabled={!onContinue || !isOnline || overdueAmount !== null}
              onPress={() => onContinue?.()}
            />
          </>
        )
      }
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {overdueAmount !== null && <OverdueBanner amount={overdueAmount} />}
      {pendingPayment && (
        <PendingPaymentNotice
          message={pendingPayment.description}
          onView={() => navigation.navigate('Payment', { paymentId: pendingPayment.id })}
        />
      )}
      {children}
    </Screen>
  );
}
