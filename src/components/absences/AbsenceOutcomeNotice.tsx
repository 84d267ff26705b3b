import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { Notice } from '../feedback/Notice';

interface AbsenceOutcomeNoticeProps {
  name: string;
  outcome: NonNullable<Schema<'SessionDetail'>['absenceOutcome']>;
}

export function AbsenceOutcomeNotice({ name, outcome }: AbsenceOutcomeNoticeProps) {
  const { t } = useTranslation('absences');
  const { formatLocalDate, formatTime } = useCentreFormat();
  return outcome.creditExpiresOn ? (
    <Notice
      tone="success"
      icon="ticket-confirmation-outline"
      title={t('report.creditTitle', { name })}
      message={t('report.creditMessage', { date: formatDate(outcome.creditExpiresOn, 'long') })}
    />
  ) : (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('report.noCreditTitle', { name })}
      message={t('report.noCreditMessage', {
        date: formatLocalDate(outcome.cutoffAt, 'weekdayLong'),
        time: formatTime(outcome.cutoffAt),
      })}
    />
  );
}
