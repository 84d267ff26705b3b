import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useShowMore } from '../../hooks/useShowMore';
import type { Schema } from '../../services/apiTypes';
import { formatCard } from '../../utils/payments';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { ListGroup } from '../lists/ListGroup';
import { getPaymentPill, getRefundPill } from './statusPills';
import { TransactionRow } from './TransactionRow';

interface PaymentListProps {
  payments: Schema<'Payment'>[];
  title?: string;
  /** Already shown above the list, so a payment with this description is titled by its method. */
  invoiceDescription?: string;
}

/** Each payment is followed by its refunds. */
export function PaymentList({ payments, title, invoiceDescription }: PaymentListProps) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { formatLocalDate } = useCentreFormat();
  const { visibleItems, hasMore, showMore } = useShowMore(payments);
  if (payments.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="wallet-outline" tone="blue" />}
        title={t('payments.empty.title')}
        message={t('payments.empty.message')}
      />
    );
  }

  const describeMethod = ({ card, method }: Schema<'Payment'>) =>
    card
      ? formatCard(card)
      : t(method === 'reception' ? 'payments.atReception' : 'payments.byCard');

  function describePayment(payment: Schema<'Payment'>) {
    const date = formatLocalDate(payment.createdAt, 'shortWithYear');
    const method = describeMethod(payment);
    return payment.description === invoiceDescription
      ? { title: method, details: [date] }
      : { title: payment.description, details: [date, method] };
  }

  return (
    <>
      <ListGroup title={title}>
        {visibleItems.flatMap((payment) => [
          <TransactionRow
            key={payment.id}
            {...describePayment(payment)}
            amount={payment.amount}
            status={getPaymentPill(payment)}
            onPress={
              payment.status === 'pending'
                ? () => navigation.navigate('Payment', { paymentId: payment.id })
                : undefined
            }
          />,
          ...payment.refunds.map((refund) => (
            <TransactionRow
              key={refund.id}
              title={t(`payments.refundReasons.${refund.reason}`)}
              details={[formatLocalDate(refund.createdAt, 'shortWithYear')]}
              amount={`-${refund.amount}`}
              status={getRefundPill(refund)}
            />
          )),
        ])}
      </ListGroup>
      {hasMore && <Button variant="plain" label={t('showOlder')} onPress={showMore} />}
    </>
  );
}
