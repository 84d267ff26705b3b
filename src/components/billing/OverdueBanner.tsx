import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';

/** `amount` is the overdue amount as the API's decimal string. */
export function OverdueBanner({ amount }: { amount: string }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { formatMoney } = useCentreFormat();
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('overdue.title', { amount: formatMoney(amount) })}
      message={t('overdue.message')}
      action={
        <Button
          isCompact
          variant="danger"
          label={t('overdue.action')}
          onPress={() => navigation.navigate('PayInvoices')}
        />
      }
    />
  );
}
