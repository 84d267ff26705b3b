import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { Notice } from '../feedback/Notice';

interface AssessmentNoticeProps {
  assessment: Schema<'OpenAssessment'>;
  studentName: string;
}

export function AssessmentNotice({ assessment, studentName }: AssessmentNoticeProps) {
  const { t } = useTranslation('progress');
  const { getLocalDate, formatRelativeDate, formatTime } = useCentreFormat();
  const { programName: program, scheduledAt, venue } = assessment;

  if (!scheduledAt) {
    return (
      <Notice
        tone="blue"
        icon="clipboard-text-clock-outline"
        title={t('assessment.requestedTitle', { program })}
        message={t('assessment.requestedMessage', { name: studentName })}
      />
    );
  }
  return (
    <Notice
      tone="primary"
      icon="calendar-check-outline"
      title={t('assessment.scheduledTitle', { program })}
      message={t('assessment.scheduledMessage', {
        date: formatRelativeDate(getLocalDate(scheduledAt), 'weekdayLong'),
        time: formatTime(scheduledAt),
        venue,
      })}
    />
  );
}
