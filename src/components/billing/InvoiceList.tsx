import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowMore } from '../../hooks/useShowMore';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { ListGroup } from '../lists/ListGroup';
import { InvoiceRow } from './InvoiceRow';

export function InvoiceList({ invoices }: { invoices: Schema<'Invoice'>[] }) {
  const { t } = useTranslation(['billing', 'booking']);
  const navigation = useNavigation();
  const { visibleItems, hasMore, showMore } = useShowMore(invoices);
  if (invoices.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="receipt-text-outline" tone="blue" />}
        title={t('invoices.empty.title')}
        message={t('invoices.empty.message')}
        action={{ label: t('booking:title'), onPress: () => navigation.navigate('BookClass') }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {visibleItems.map((invoice) => (
          <InvoiceRow
            key={invoice.id}
            invoice={invoice}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        ))}
      </ListGroup>
      {hasMore && <Button variant="plain" label={t('showOlder')} onPress={showMore} />}
    </>
  );
}
