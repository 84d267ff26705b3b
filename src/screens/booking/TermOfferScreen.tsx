import { useTranslation } from 'react-i18next';
import { BookingCheckout } from '../../components/booking/BookingCheckout';
import { BookingStep } from '../../components/booking/BookingStep';
import { BookingSummary } from '../../components/booking/BookingSummary';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DeclineSpotButton } from '../../components/waitingLists/DeclineSpotButton';
import { useTermOffer } from '../../hooks/useBooking';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import type { MemberScreenProps } from '../../routes/paramLists';

/** The confirmation step on its own, for a class that Home proposes. */
export function TermOfferScreen({ navigation, route }: MemberScreenProps<'TermOffer'>) {
  const { t } = useTranslation(['waitingLists', 'booking', 'errors']);
  const { studentId, classId } = route.params;
  const { formatHeldUntil } = useWaitingListFormat();
  const offerQuery = useTermOffer(studentId, classId);

  if (!offerQuery.data) {
    return (
      <Screen header={<StackHeader title={t('booking:title')} />}>
        <QueryContent query={offerQuery} skeleton={<Skeleton blockHeights={[32, 186, 76, 72]} />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  const { heldUntil, canMoveInstead, ...draft } = offerQuery.data;
  const { student, program, option } = draft;
  const declineButton = (
    <DeclineSpotButton
      studentId={studentId}
      classId={classId}
      isHeld={heldUntil !== null}
      onDeclined={() => navigation.goBack()}
    />
  );

  if (option.conflict || option.availableSpotCount === 0) {
    return (
      <BookingStep
        continueLabel={t('offer.otherClasses')}
        onContinue={() => navigation.replace('BookOption', { student, program })}
      >
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          title={t('offer.unavailableTitle')}
          message={
            option.conflict
              ? t(`errors:${option.conflict}`)
              : t('offer.full', { name: student.firstName })
          }
        />
        <BookingSummary draft={draft} />
        {declineButton}
      </BookingStep>
    );
  }

  return (
    <BookingCheckout
      draft={draft}
      notice={
        heldUntil && (
          <>
            {canMoveInstead && (
              <Notice
                tone="blue"
                icon="swap-horizontal"
                title={t('offer.extraClassTitle')}
                message={t('offer.moveInstead', { name: student.firstName })}
              />
            )}
            <Notice
              tone="success"
              icon="lock-clock"
              title={formatHeldUntil(heldUntil)}
              message={t('offer.heldMessage')}
            />
          </>
        )
      }
    >
      {declineButton}
    </BookingCheckout>
  );
}
