import { useTranslation } from 'react-i18next';
import { PaymentTracker } from '../../components/billing/PaymentTracker';
import { MoveConfirmation } from '../../components/moves/MoveConfirmation';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberScreenProps } from '../../routes/paramLists';
import { getOptionId } from '../../utils/getOptionId';

export function MovePaymentScreen({ navigation, route }: MemberScreenProps<'MovePayment'>) {
  const { t } = useTranslation('moves');
  const { formatMoney } = useCentreFormat();
  const { draft, paymentId } = route.params;
  return (
    <PaymentTracker
      paymentId={paymentId}
      onRetry={({ status }) =>
        status === 'failed'
          ? navigation.replace('MoveConfirm', draft)
          : navigation.popTo('MoveClass', {
              enrolmentId: draft.enrolmentId,
              attemptedOptionId: getOptionId(draft.option),
            })
      }
      renderSuccess={({ amount }) => (
        <MoveConfirmation
          draft={draft}
          paymentMessage={t('outcome.paid', { amount: formatMoney(amount) })}
        />
      )}
    />
  );
}
