import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { formatLevelName } from '../../utils/formatClassName';
import { Notice } from '../feedback/Notice';

/** What became of the credit for a missed or cancelled session. */
export function SessionCreditNotice({ detail }: { detail: Schema<'SessionDetail'> }) {
  const { t } = useTranslation('absences');
  const { centre } = useMembership();
  const { formatLocalDate, formatTime } = useCentreFormat();
  const { credit } = detail;
  const name = detail.student.firstName;

  if (!credit) {
    return detail.state === 'absent_notified' ? (
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title={t('session.noCreditTitle')}
        message={t('session.noCreditMessage', { count: centre.absenceCutoffHours })}
      />
    ) : null;
  }

  const date = formatDate(credit.expiresOn, 'weekdayLong');
  switch (credit.status) {
    case 'available':
      return (
        <Notice
          tone="success"
          icon="ticket-confirmation-outline"
          title={t('credit.availableTitle', { name })}
          message={t('credit.availableMessage', { level: formatLevelName(credit.levelName), date })}
        />
      );
    case 'used':
      return (
        <Notice
          tone="primary"
          icon="calendar-check-outline"
          title={t('credit.usedTitle')}
          message={
            credit.makeup
              ? t('credit.usedMessage', {
                  name,
                  date: formatLocalDate(credit.makeup.startsAt, 'weekdayLong'),
                  time: formatTime(credit.makeup.startsAt),
                })
              : t('credit.usedMessageWithoutSession', { name })
          }
        />
      );
    case 'expired':
      return (
        <Notice
          tone="warning"
          icon="timer-sand-complete"
          title={t('credit.expiredTitle')}
          message={t('credit.expiredMessage', { name, date })}
        />
      );
  }
}
