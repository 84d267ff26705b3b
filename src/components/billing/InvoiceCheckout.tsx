import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBeginPayment, usePayInvoices } from '../../hooks/usePayments';
import { useSavedCardChoice } from '../../hooks/useSavedCardChoice';
import type { Schema } from '../../services/apiTypes';
import { PriceSummary } from '../booking/PriceSummary';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { IconIllustration } from '../illustrations/IconIllustration';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { ListGroup } from '../lists/ListGroup';
import { InvoiceRow } from './InvoiceRow';
import { PaymentMethodChoice } from './PaymentMethodChoice';
import { PendingPaymentNotice } from './PendingPaymentNotice';
import { ReceptionNotice } from './ReceptionNotice';

interface InvoiceCheckoutProps {
  title: string;
  /** Unpaid invoices. */
  invoices: Schema<'Invoice'>[];
  /** Their total, from the server. */
  amount: string;
  checkout: Schema<'Checkout'>;
}

export function InvoiceCheckout({ title, invoices, amount, checkout }: InvoiceCheckoutProps) {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const { formatMoney } = useCentreFormat();
  const isOnline = useIsOnline();
  const payMutation = usePayInvoices();
  const beginPayment = useBeginPayment();
  const { useSavedCard, setUseSavedCard } = useSavedCardChoice(checkout);

  const pendingPaymentId = invoices.find((invoice) => invoice.pendingPaymentId)?.pendingPaymentId;
  const canPayByCard = checkout.method !== 'reception' && !pendingPaymentId;
  const header = <StackHeader title={title} />;

  const showPayment = (paymentId: string) =>
    navigation.dispatch(StackActions.replace('Payment', { paymentId }));

  const submitPayment = () =>
    payMutation.mutate(
      { invoiceIds: invoices.map(({ id }) => id), expectedAmount: amount, useSavedCard },
      {
        onSuccess: (payment) => {
          beginPayment(payment);
          showPayment(payment.id);
        },
      },
    );

  if (invoices.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<IconIllustration icon="check-circle-outline" tone="success" />}
          title={t('checkout.empty.title')}
          message={t('checkout.empty.message')}
          action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={payMutation.error} />
          <PriceSummary label={t('checkout.total')} amount={amount} />
          {canPayByCard ? (
            <Button
              label={t('checkout.pay', { amount: formatMoney(amount) })}
              isDisabled={!isOnline}
              isBusy={payMutation.isPending}
              onPress={submitPayment}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('common:close')}
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      {!isOnline && canPayByCard && <OfflineNotice message={t('checkout.offline')} />}
      {pendingPaymentId && (
        <PendingPaymentNotice
          message={t('pending.message')}
          onView={() => showPayment(pendingPaymentId)}
        />
      )}
      <ListGroup>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </ListGroup>
      {checkout.method === 'reception' && <ReceptionNotice />}
      {canPayByCard && (
        <PaymentMethodChoice
          checkout={checkout}
          useSavedCard={useSavedCard}
          onChange={setUseSavedCard}
        />
      )}
    </Screen>
  );
}
