import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvoices } from '../../hooks/useBilling';
import { usePayments } from '../../hooks/usePayments';
import { QueryContent } from '../feedback/QueryContent';
import { Skeleton } from '../feedback/Skeleton';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { InvoiceList } from './InvoiceList';
import { PaymentList } from './PaymentList';

const SECTIONS = ['invoices', 'payments'] as const;

export function BillingHistory() {
  const { t } = useTranslation('billing');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('invoices');
  const invoicesQuery = useInvoices();
  const paymentsQuery = usePayments();
  const skeleton = <Skeleton blockHeights={[220]} />;
  return (
    <>
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'invoices' ? (
        <QueryContent query={invoicesQuery} skeleton={skeleton}>
          {(invoices) => <InvoiceList invoices={invoices} />}
        </QueryContent>
      ) : (
        <QueryContent query={paymentsQuery} skeleton={skeleton}>
          {(payments) => <PaymentList payments={payments} />}
        </QueryContent>
      )}
    </>
  );
}
