import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { MemberParamList } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { SuccessState } from '../feedback/SuccessState';
import { Screen } from '../layout/Screen';
import { DetailRow } from '../lists/DetailRow';
import { ListGroup } from '../lists/ListGroup';

interface MakeupConfirmationProps {
  spentCredit: Schema<'Credit'>;
  requestedCreditId: string;
  option: Schema<'MakeupOption'>;
}

export function MakeupConfirmation({
  spentCredit,
  requestedCreditId,
  option,
}: MakeupConfirmationProps) {
  const { t } = useTranslation(['absences', 'common']);
  const navigation = useNavigation<StackNavigationProp<MemberParamList>>();
  const { formatLocalDate, formatTime } = useCentreFormat();
  const name = spentCredit.student.firstName;
  const className = formatClassName(spentCredit.programName, spentCredit.levelName);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('viewSchedule')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
          />
          <Button variant="plain" label={t('common:done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <SuccessState
        title={t('makeup.successTitle')}
        message={t('makeup.successMessage', { name, className })}
      >
        <ListGroup>
          <DetailRow
            icon="calendar-outline"
            label={t('makeup.when')}
            value={t('makeup.selection', {
              date: formatLocalDate(option.startsAt, 'weekdayShort'),
              time: formatTime(option.startsAt),
            })}
          />
          <DetailRow icon="map-marker-outline" label={t('session.venue')} value={option.venue} />
          <DetailRow
            icon="whistle-outline"
            label={t('session.instructor')}
            value={option.instructor}
          />
        </ListGroup>
        {spentCredit.id !== requestedCreditId && (
          <Notice
            tone="success"
            icon="ticket-confirmation-outline"
            message={t('makeup.earlierCreditUsed', { name })}
          />
        )}
      </SuccessState>
    </Screen>
  );
}
