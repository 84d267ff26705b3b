import { useTranslation } from 'react-i18next';
import { PaymentMethodChoice } from '../../components/billing/PaymentMethodChoice';
import { Button } from '../../components/buttons/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { OfflineNotice } from '../../components/feedback/OfflineNotice';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { MoveComparison } from '../../components/moves/MoveComparison';
import { MovePriceBreakdown } from '../../components/moves/MovePriceBreakdown';
import { MovePriceSummary } from '../../components/moves/MovePriceSummary';
import { PageTitle } from '../../components/text/PageTitle';
import { Text } from '../../components/text/Text';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoveFormat } from '../../hooks/useMoveFormat';
import { useMoveEnrolment } from '../../hooks/useMoves';
import { useBeginPayment } from '../../hooks/usePayments';
import { useSavedCardChoice } from '../../hooks/useSavedCardChoice';
import type { MemberScreenProps } from '../../routes/paramLists';
import { ApiError, isConflict } from '../../services/ApiError';
import type { Schema } from '../../services/apiTypes';
import { getOptionId } from '../../utils/getOptionId';
import { isZeroAmount } from '../../utils/money';

export function MoveConfirmScreen({ navigation, route }: MemberScreenProps<'MoveConfirm'>) {
  const { t } = useTranslation('moves');
  const draft = route.params;
  const { enrolmentId, student, currentClass, option, checkout } = draft;
  const { firstName } = student;
  const { formatMoney } = useCentreFormat();
  const { formatOutcome } = useMoveFormat();
  const isOnline = useIsOnline();
  const moveMutation = useMoveEnrolment(enrolmentId);
  const beginPayment = useBeginPayment();
  const { useSavedCard, setUseSavedCard } = useSavedCardChoice(checkout);

  const { amountDue, difference } = option.price;
  const isPaidByCard = !isZeroAmount(amountDue) && checkout.method !== 'reception';

  const showResult = ({ payment }: Schema<'Booking'>) => {
    if (payment) {
      beginPayment(payment);
      navigation.replace('MovePayment', { draft, paymentId: payment.id });
    } else {
      navigation.replace('MoveResult', draft);
    }
  };

  const returnToListOnConflict = (error: Error) => {
    if (error instanceof ApiError && isConflict(error)) {
      navigation.popTo('MoveClass', {
        enrolmentId,
        attemptedOptionId: getOptionId(option),
        conflictCode: error.code,
      });
    }
  };

  const submitMove = () =>
    moveMutation.mutate(
      { classId: option.classId, expectedDifference: difference, useSavedCard },
      { onSuccess: showResult, onError: returnToListOnConflict },
    );

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        <>
          <ErrorNotice error={isConflict(moveMutation.error) ? null : moveMutation.error} />
          <MovePriceSummary price={option.price} />
          <Button
            label={
              isPaidByCard
                ? t('confirm.pay', { amount: formatMoney(amountDue) })
                : t('confirm.move')
            }
            isBusy={moveMutation.isPending}
            isDisabled={!isOnline}
            onPress={submitMove}
          />
        </>
      }
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <PageTitle
        title={t('confirm.title', { firstName })}
        subtitle={t(isPaidByCard ? 'confirm.keptUntilPaid' : 'confirm.immediate', { firstName })}
      />
      <MoveComparison draft={draft} />
      {currentClass.voidedCreditCount > 0 && (
        <Notice
          tone="warning"
          icon="ticket-confirmation-outline"
          title={t('confirm.voidedCredits.title', { count: currentClass.voidedCreditCount })}
          message={t('confirm.voidedCredits.message', { count: currentClass.voidedCreditCount })}
        />
      )}
      <MovePriceBreakdown draft={draft} />
      {isPaidByCard ? (
        <PaymentMethodChoice
          checkout={checkout}
          useSavedCard={useSavedCard}
          onChange={setUseSavedCard}
        />
      ) : (
        <Text color="textMuted" className="px-1">
          {formatOutcome(option)}
        </Text>
      )}
    </Screen>
  );
}
