import { useTranslation } from 'react-i18next';
import { PaymentTracker } from '../../components/billing/PaymentTracker';
import { BookingConfirmation } from '../../components/booking/BookingConfirmation';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberScreenProps } from '../../routes/paramLists';
import { getOptionId } from '../../utils/getOptionId';

export function BookPaymentScreen({ navigation, route }: MemberScreenProps<'BookPayment'>) {
  const { t } = useTranslation('booking');
  const { formatMoney } = useCentreFormat();
  const { draft, paymentId } = route.params;
  const { student, program } = draft;
  const attemptedOptionId = getOptionId(draft.option);
  return (
    <PaymentTracker
      paymentId={paymentId}
      onRetry={({ status }) =>
        status === 'failed'
          ? navigation.replace('BookConfirm', draft)
          : navigation.popTo('BookOption', { student, program, attemptedOptionId })
      }
      renderSuccess={({ amount }) => (
        <BookingConfirmation
          draft={draft}
          paymentMessage={t('booked.paid', { amount: formatMoney(amount) })}
        />
      )}
    />
  );
}
