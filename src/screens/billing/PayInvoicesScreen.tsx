import { useTranslation } from 'react-i18next';
import { InvoiceCheckout } from '../../components/billing/InvoiceCheckout';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBillingOverview, useInvoices } from '../../hooks/useBilling';
import { useInvalidate } from '../../hooks/useInvalidate';
import type { MemberScreenProps } from '../../routes/paramLists';

/** Pays the invoice `invoiceId`, or without it everything that is overdue. */
export function PayInvoicesScreen({ route }: MemberScreenProps<'PayInvoices'>) {
  const { t } = useTranslation('billing');
  const invoiceId = route.params?.invoiceId;
  const overviewQuery = useBillingOverview();
  const invoicesQuery = useInvoices();
  const invalidate = useInvalidate();
  const title = t(invoiceId ? 'checkout.invoiceTitle' : 'checkout.overdueTitle');

  if (!overviewQuery.data || !invoicesQuery.data) {
    const error = overviewQuery.error ?? invoicesQuery.error;
    return (
      <Screen header={<StackHeader title={title} />}>
        {error ? (
          <ErrorState error={error} onRetry={() => void invalidate('billing')} />
        ) : (
          <Skeleton blockHeights={[76, 72, 72]} />
        )}
      </Screen>
    );
  }

  const { overdueAmount, checkout } = overviewQuery.data;
  const chosenInvoice = invoicesQuery.data.find(({ id }) => id === invoiceId);
  const invoices = invoicesQuery.data.filter(
    (invoice) =>
      invoice.status === 'unpaid' && (invoiceId ? invoice === chosenInvoice : invoice.isOverdue),
  );
  return (
    <InvoiceCheckout
      title={title}
      invoices={invoices}
      amount={chosenInvoice?.amount ?? overdueAmount}
      checkout={checkout}
    />
  );
}
