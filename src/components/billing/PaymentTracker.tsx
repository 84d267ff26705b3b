import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayment } from '../../hooks/usePayments';
import type { Schema } from '../../services/apiTypes';
import { getPaymentState } from '../../utils/payments';
import { StatusSkeleton } from '../booking/StatusSkeleton';
import { QueryContent } from '../feedback/QueryContent';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { PaymentActions } from './PaymentActions';
import { PaymentStatus } from './PaymentStatus';

interface PaymentTrackerProps {
  paymentId: string;
  renderSuccess: (payment: Schema<'Payment'>) => ReactNode;
  onRetry: (payment: Schema<'Payment'>) => void;
}

/** A whole screen that follows one payment to its result, which only the server reports. */
export function PaymentTracker({ paymentId, renderSuccess, onRetry }: PaymentTrackerProps) {
  const { t } = useTranslation('billing');
  const paymentQuery = usePayment(paymentId);
  const header = <StackHeader title={t('payment.title')} />;
  const payment = paymentQuery.data;
  if (!payment) {
    return (
      <Screen header={header}>
        <QueryContent query={paymentQuery} skeleton={<StatusSkeleton />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  const state = getPaymentState(payment);
  if (state === 'succeeded') {
    return renderSuccess(payment);
  }
  return (
    <Screen
      header={header}
      footer={<PaymentActions payment={payment} onRetry={() => onRetry(payment)} />}
    >
      <PaymentStatus payment={payment} state={state} />
    </Screen>
  );
}
