import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { getInvoicePill } from './statusPills';
import { TransactionRow } from './TransactionRow';

interface InvoiceRowProps {
  invoice: Schema<'Invoice'>;
  onPress?: () => void;
}

export function InvoiceRow({ invoice, onPress }: InvoiceRowProps) {
  const { t } = useTranslation('billing');
  const { formatLocalDate } = useCentreFormat();
  const date =
    invoice.status === 'unpaid'
      ? t('invoice.dueOn', { date: formatDate(invoice.dueOn, 'short') })
      : formatLocalDate(invoice.createdAt, 'shortWithYear');
  return (
    <TransactionRow
      title={invoice.description}
      details={[invoice.studentFirstName, date]}
      amount={invoice.amount}
      status={getInvoicePill(invoice)}
      onPress={onPress}
    />
  );
}
