import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useRemoveRoutes } from '../../hooks/useRemoveRoutes';
import type { BookingDraft } from '../../routes/paramLists';
import { joinLastWords } from '../../utils/joinLastWords';
import { Button } from '../buttons/Button';
import { SuccessState } from '../feedback/SuccessState';
import { Screen } from '../layout/Screen';
import { BookingSummary } from './BookingSummary';

const STEP_ROUTE_NAMES = ['BookClass', 'BookProgram', 'BookLevel', 'BookOption', 'BookConfirm'];

interface BookingConfirmationProps {
  draft: BookingDraft;
  /** Says what was paid, or what is left to pay. */
  paymentMessage: string;
}

export function BookingConfirmation({ draft, paymentMessage }: BookingConfirmationProps) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatLocalDate } = useCentreFormat();

  // Android's back button and an iOS swipe then leave the flow, and do not reopen a finished step.
  useRemoveRoutes(STEP_ROUTE_NAMES);

  const date = formatLocalDate(draft.option.firstStartsAt, 'weekdayLong');
  return (
    <Screen
      isFooterPinned
      footer={
        <Button
          label={t('booked.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true })}
        />
      }
    >
      <SuccessState
        title={joinLastWords(t('booked.title', { studentName: draft.student.firstName }))}
        message={`${t('booked.message', { date })}\n${paymentMessage}`}
      >
        <BookingSummary draft={draft} />
      </SuccessState>
    </Screen>
  );
}
