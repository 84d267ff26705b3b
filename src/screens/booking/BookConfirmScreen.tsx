import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canChargeSavedCard,
  PaymentMethodChoice,
} from '../../components/billing/PaymentMethodChoice';
import { BookingStep } from '../../components/booking/BookingStep';
import { BookingSummary } from '../../components/booking/BookingSummary';
import { PriceSummary } from '../../components/booking/PriceSummary';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { PageTitle } from '../../components/text/PageTitle';
import { Text } from '../../components/text/Text';
import { useCreateBooking } from '../../hooks/useBooking';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useBeginPayment } from '../../hooks/usePayments';
import { useMembership } from '../../providers/MembershipContext';
import type { MemberScreenProps } from '../../routes/paramLists';
import { ApiError, isConflict } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { isZeroAmount } from '../../utils/money';

export function BookConfirmScreen({ navigation, route }: MemberScreenProps<'BookConfirm'>) {
  const { t } = useTranslation(['booking', 'help']);
  const draft = route.params;
  const { student, program, option, checkout } = draft;
  const { centre } = useMembership();
  const { formatMoney, formatLocalDate } = useCentreFormat();
  const { formatPriceBreakdown } = useBookingOptionFormat();
  const bookingMutation = useCreateBooking();
  const beginPayment = useBeginPayment();
  const [useSavedCard, setUseSavedCard] = useState(canChargeSavedCard(checkout));

  const amount = formatMoney(option.amount);
  const isFree = isZeroAmount(option.amount);
  const isPaidByCard = !isFree && checkout.method !== 'reception';

  const showResult = ({ payment, invoice }: Schema<'Booking'>) => {
    if (payment) {
      beginPayment(payment);
      navigation.replace('BookPayment', { draft, paymentId: payment.id });
    } else {
      navigation.replace('BookResult', {
        draft,
        dueOn: invoice?.status === 'unpaid' ? invoice.dueOn : null,
      });
    }
  };

  const returnToListOnConflict = (error: Error) => {
    if (error instanceof ApiError && isConflict(error)) {
      navigation.popTo('BookOption', { student, program, conflictCode: error.code });
    }
  };

  const submitBooking = () =>
    bookingMutation.mutate(
      {
        studentId: student.id,
        classId: option.classId,
        sessionId: option.sessionId,
        expectedAmount: option.amount,
        useSavedCard,
      },
      { onSuccess: showResult, onError: returnToListOnConflict },
    );

  return (
    <BookingStep
      stepNumber={5}
      summary={
        <>
          <ErrorNotice error={isConflict(bookingMutation.error) ? null : bookingMutation.error} />
          <PriceSummary label={formatPriceBreakdown(option)} amount={option.amount} />
        </>
      }
      continueLabel={isPaidByCard ? t('confirm.pay', { amount }) : t('confirm.book')}
      isBusy={bookingMutation.isPending}
      onContinue={submitBooking}
    >
      <PageTitle title={t(isPaidByCard ? 'confirm.payTitle' : 'confirm.bookTitle')} />
      <BookingSummary draft={draft} />
      {isPaidByCard && (
        <PaymentMethodChoice
          checkout={checkout}
          useSavedCard={useSavedCard}
          onChange={setUseSavedCard}
        />
      )}
      {!isPaidByCard && !isFree && (
        <Notice
          tone="primary"
          icon="storefront-outline"
          title={t('confirm.reception.title')}
          message={t('confirm.reception.message', {
            studentName: student.firstName,
            amount,
            date: formatLocalDate(option.firstStartsAt, 'long'),
          })}
        />
      )}
      <Text variant="caption" color="textMuted" className="px-1">
        {t('confirm.absencePolicy', {
          cutoff: t('help:hourCount', { count: centre.absenceCutoffHours }),
        })}
      </Text>
    </BookingStep>
  );
}
