import { useTranslation } from 'react-i18next';
import { PaymentTracker } from '../../components/billing/PaymentTracker';
import { Button } from '../../components/buttons/Button';
import { SuccessState } from '../../components/feedback/SuccessState';
import { Screen } from '../../components/layout/Screen';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberScreenProps } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';

export function PaymentScreen({ navigation, route }: MemberScreenProps<'Payment'>) {
  const { t } = useTranslation(['billing', 'common']);
  const { formatMoney } = useCentreFormat();

  const retryPayment = ({ purpose, invoiceIds, enrolment }: Schema<'Payment'>) => {
    if (enrolment?.movedFromEnrolmentId) {
      navigation.popTo('MoveClass', { enrolmentId: enrolment.movedFromEnrolmentId });
    } else if (purpose === 'booking') {
      navigation.replace('BookClass');
    } else {
      navigation.replace('PayInvoices', {
        invoiceId: invoiceIds.length === 1 ? invoiceIds[0] : undefined,
      });
    }
  };

  return (
    <PaymentTracker
      paymentId={route.params.paymentId}
      onRetry={retryPayment}
      renderSuccess={({ purpose, amount, description }) => (
        <Screen footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}>
          <SuccessState
            hasConfetti={false}
            title={t('payment.succeeded.title')}
            message={t(`payment.succeeded.${purpose}`, {
              amount: formatMoney(amount),
              description,
            })}
          />
        </Screen>
      )}
    />
  );
}
