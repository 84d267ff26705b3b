import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentMethodChoice } from '../billing/PaymentMethodChoice';
import { BookingStep } from './BookingStep';
import { BookingSummary } from './BookingSummary';
import { PriceSummary } from './PriceSummary';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Notice } from '../feedback/Notice';
import { PageTitle } from '../text/PageTitle';
import { Text } from '../text/Text';
import { useCreateBooking } from '../../hooks/useBooking';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useBeginPayment } from '../../hooks/usePayments';
import { useSavedCardChoice } from '../../hooks/useSavedCardChoice';
import { useMembership } from '../../providers/MembershipContext';
import type { BookingDraft, MemberParamList } from '../../routes/paramLists';
import { ApiError, type ApiErrorCode, isConflict } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { isZeroAmount } from '../../utils/money';

interface BookingCheckoutProps extends PropsWithChildren {
  draft: BookingDraft;
  stepNumber?: number;
  /** Shown under the summary. */
  notice?: ReactNode;
  /** Without it, a 409 is shown like any other error. */
  onConflict?: (code: ApiErrorCode) => void;
}

export function BookingCheckout({
  draft,
  stepNumber,
  notice,
  onConflict,
  children,
}: BookingCheckoutProps) {
  const { t } = useTranslation(['booking', 'help']);
  const navigation = useNavigation<StackNavigationProp<MemberParamList>>();
  const { student, option, checkout } = draft;
  const { centre } = useMembership();
  const { formatMoney, formatLocalDate } = useCentreFormat();
  const { formatPriceBreakdown } = useBookingOptionFormat();
  const bookingMutation = useCreateBooking();
  const beginPayment = useBeginPayment();
  const { useSavedCard, setUseSavedCard } = useSavedCardChoice(checkout);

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

  const reportConflict = (error: Error) => {
    if (error instanceof ApiError && isConflict(error)) {
      onConflict?.(error.code);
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
      { onSuccess: showResult, onError: reportConflict },
    );

  return (
    <BookingStep
      stepNumber={stepNumber}
      summary={
        <>
          <ErrorNotice
            error={onConflict && isConflict(bookingMutation.error) ? null : bookingMutation.error}
          />
          <PriceSummary label={formatPriceBreakdown(option)} amount={option.amount} />
        </>
      }
      continueLabel={isPaidByCard ? t('confirm.pay', { amount }) : t('confirm.book')}
      isBusy={bookingMutation.isPending}
      onContinue={submitBooking}
    >
      <PageTitle title={t(isPaidByCard ? 'confirm.payTitle' : 'confirm.bookTitle')} />
      <BookingSummary draft={draft} />
      {notice}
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
      {children}
      <Text variant="caption" color="textMuted" className="px-1">
        {t('confirm.absencePolicy', {
          cutoff: t('help:hourCount', { count: centre.absenceCutoffHours }),
        })}
      </Text>
    </BookingStep>
  );
}
