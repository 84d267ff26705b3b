import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useRemoveRoutes } from '../../hooks/useRemoveRoutes';
import type { MoveDraft } from '../../routes/paramLists';
import { Button } from '../buttons/Button';
import { SuccessState } from '../feedback/SuccessState';
import { Screen } from '../layout/Screen';
import { MoveComparison } from './MoveComparison';

/** These screens show the enrolment that has just ended. */
const STALE_ROUTE_NAMES = ['SessionDetail', 'MoveClass'];

interface MoveConfirmationProps {
  draft: MoveDraft;
  /** Says what was paid, or what is left to pay or to be returned. */
  paymentMessage: string;
}

export function MoveConfirmation({ draft, paymentMessage }: MoveConfirmationProps) {
  const { t } = useTranslation('moves');
  const navigation = useNavigation();
  const { formatLocalDate } = useCentreFormat();

  useRemoveRoutes(STALE_ROUTE_NAMES);

  const date = formatLocalDate(draft.option.firstStartsAt, 'weekdayLong');
  return (
    <Screen
      isFooterPinned
      footer={
        <Button
          label={t('moved.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true })}
        />
      }
    >
      <SuccessState
        title={t('moved.title', { firstName: draft.student.firstName })}
        message={`${t('moved.message', { date })}\n${paymentMessage}`}
      >
        <MoveComparison draft={draft} />
      </SuccessState>
    </Screen>
  );
}
