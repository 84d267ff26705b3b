import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { EmptyState } from '../feedback/EmptyState';
import { Pill } from '../feedback/Pill';
import { IconIllustration } from '../illustrations/IconIllustration';
import { DetailRow } from '../lists/DetailRow';
import { ListGroup } from '../lists/ListGroup';

interface AssessmentStatusProps {
  assessment: Schema<'Assessment'>;
  studentName: string;
  programName: string;
}

export function AssessmentStatus({ assessment, studentName, programName }: AssessmentStatusProps) {
  const { t } = useTranslation('booking');
  const { formatLocalDate, formatTime } = useCentreFormat();
  const { scheduledAt, venue } = assessment;
  const status = scheduledAt ? 'scheduled' : 'requested';
  return (
    <>
      <EmptyState
        illustration={<IconIllustration icon="clipboard-check-outline" />}
        title={t(`assessment.${status}.title`, { studentName })}
        message={t(`assessment.${status}.message`, { studentName })}
      />
      <ListGroup>
        {scheduledAt !== null && (
          <DetailRow
            icon="calendar-outline"
            label={t('details.when')}
            value={`${formatLocalDate(scheduledAt, 'weekdayShort')}, ${formatTime(scheduledAt)}`}
          />
        )}
        {venue !== null && (
          <DetailRow icon="map-marker-outline" label={t('details.venue')} value={venue} />
        )}
        <DetailRow icon="flag-outline" label={t('assessment.program')} value={programName} />
        <DetailRow
          icon="clipboard-text-outline"
          label={t('assessment.status')}
          value={
            <Pill
              label={t(`assessment.${status}.label`)}
              tone={scheduledAt ? 'success' : 'warning'}
            />
          }
        />
      </ListGroup>
    </>
  );
}
