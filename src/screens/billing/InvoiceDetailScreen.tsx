import { useTranslation } from 'react-i18next';
import { AmountHero } from '../../components/billing/AmountHero';
import { PaymentList } from '../../components/billing/PaymentList';
import { ReceptionNotice } from '../../components/billing/ReceptionNotice';
import { getInvoicePill } from '../../components/billing/statusPills';
import { Button } from '../../components/buttons/Button';
import { SharePdfButton } from '../../components/documents/SharePdfButton';
import { Pill } from '../../components/feedback/Pill';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { useBillingOverview, useInvoice } from '../../hooks/useBilling';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MemberScreenProps } from '../../routes/paramLists';
import { formatDate } from '../../utils/dates';

export function InvoiceDetailScreen({ navigation, route }: MemberScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation(['billing', 'documents']);
  const { invoiceId } = route.params;
  const { formatLocalDate } = useCentreFormat();
  const invoiceQuery = useInvoice(invoiceId);
  const pullToRefresh = usePullToRefresh(invoiceQuery.refetch);
  const isPaidAtReception = useBillingOverview().data?.checkout.method === 'reception';
  const isUnpaid = invoiceQuery.data?.status === 'unpaid';

  function renderFooter() {
    if (invoiceQuery.data?.status === 'paid') {
      return (
        <SharePdfButton
          label={t('documents:shareReceipt')}
          title={t('documents:receiptTitle', { number: invoiceQuery.data.number })}
          download={(api) =>
            api.request('GET /v1/invoices/{invoiceId}/receipt', {
              path: { invoiceId },
              responseType: 'arraybuffer',
            })
          }
        />
      );
    }
    return (
      isUnpaid &&
      !isPaidAtReception && (
        <Button
          label={t('invoice.pay')}
          onPress={() => navigation.navigate('PayInvoices', { invoiceId })}
        />
      )
    );
  }

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={<StackHeader title={t('invoice.title')} updatedAt={invoiceQuery.dataUpdatedAt} />}
      footer={renderFooter()}
      // A footer that moves with the text size remounts, which would drop a running download.
      isFooterPinned
    >
      <QueryContent query={invoiceQuery} skeleton={<Skeleton blockHeights={[112, 180]} />}>
        {(invoice) => (
          <>
            <AmountHero
              label={t('invoice.number', { number: invoice.number })}
              amount={invoice.amount}
              description={invoice.description}
            />
            <ListGroup>
              <DetailRow
                icon="receipt-text-outline"
                label={t('invoice.status')}
                value={<Pill {...getInvoicePill(invoice)} />}
              />
              {invoice.studentFirstName !== null && (
                <DetailRow
                  icon="account-outline"
                  label={t('invoice.student')}
                  value={invoice.studentFirstName}
                />
              )}
              <DetailRow
                icon="calendar-outline"
                label={t('invoice.issued')}
                value={formatLocalDate(invoice.createdAt, 'shortWithYear')}
              />
              {isUnpaid && (
                <DetailRow
                  icon="calendar-clock-outline"
                  label={t('invoice.due')}
                  value={formatDate(invoice.dueOn, 'shortWithYear')}
                />
              )}
            </ListGroup>
            {isUnpaid && isPaidAtReception && <ReceptionNotice />}
            {invoice.payments.length > 0 && (
              <PaymentList
                title={t('payments.title')}
                payments={invoice.payments}
                invoiceDescription={invoice.description}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
