import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLinks } from '../../hooks/useLinks';
import { useCancelPayment } from '../../hooks/usePayments';
import type { Schema } from '../../services/apiTypes';
import { getPaymentState } from '../../utils/payments';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';

interface PaymentActionsProps {
  payment: Schema<'Payment'>;
  onRetry: () => void;
}

export function PaymentActions({ payment, onRetry }: PaymentActionsProps) {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { openPaymentPage } = useLinks();
  const cancelMutation = useCancelPayment(payment.id);
  const { checkoutUrl, status } = payment;

  if (status === 'pending' && checkoutUrl) {
    return (
      <>
        <ErrorNotice error={cancelMutation.error} />
        <Button
          label={t('payment.openPage')}
          isDisabled={!isOnline}
          onPress={() => openPaymentPage(checkoutUrl)}
        />
        <Button
          variant="plain"
          label={t('payment.cancel')}
          isDisabled={!isOnline}
          isBusy={cancelMutation.isPending}
          onPress={() => cancelMutation.mutate()}
        />
      </>
    );
  }
  if (status === 'failed') {
    return <Button label={t('payment.retry')} onPress={onRetry} />;
  }
  if (getPaymentState(payment) === 'spotLost') {
    return <Button label={t('payment.chooseClass')} onPress={onRetry} />;
  }
  return (
    <Button
      variant="secondary"
      label={t('common:close')}
      onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
    />
  );
}
