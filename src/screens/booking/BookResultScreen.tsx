import { useTranslation } from 'react-i18next';
import { BookingConfirmation } from '../../components/booking/BookingConfirmation';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberScreenProps } from '../../routes/paramLists';
import { formatDate } from '../../utils/dates';

/** Ends a booking that took no card payment: it is free, or paid at reception. */
export function BookResultScreen({ route }: MemberScreenProps<'BookResult'>) {
  const { t } = useTranslation('booking');
  const { formatMoney } = useCentreFormat();
  const { draft, dueOn } = route.params;
  return (
    <BookingConfirmation
      draft={draft}
      paymentMessage={
        dueOn
          ? t('booked.payAtReception', {
              amount: formatMoney(draft.option.amount),
              date: formatDate(dueOn, 'long'),
            })
          : t('booked.free')
      }
    />
  );
}
