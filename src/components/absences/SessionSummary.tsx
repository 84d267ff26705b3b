import { addMinutes } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';
import { getEntryStatus } from '../../utils/scheduleEntries';
import { Notice } from '../feedback/Notice';
import { Pill } from '../feedback/Pill';
import { ACTIVITY_ICONS } from '../icons/activityIcons';
import { Icon } from '../icons/Icon';
import { HeroCard } from '../layout/HeroCard';
import { DetailRow } from '../lists/DetailRow';
import { ListGroup } from '../lists/ListGroup';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

/** Lets a 12-letter word fit the card on a 320-point screen. */
const MAX_TITLE_SCALE = 1.3;

interface SessionSummaryProps {
  entry: Schema<'ScheduleEntry'>;
  absenceReason?: string | null;
  /** Precedes the details, so that a small phone shows it without scrolling. */
  creditNotice?: ReactNode;
}

export function SessionSummary({ entry, absenceReason, creditNotice }: SessionSummaryProps) {
  const { t } = useTranslation('absences');
  const { formatLocalDate, formatTime } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const { student, startsAt } = entry;
  const status = getEntryStatus(entry) ?? ({ name: 'booked', tone: 'primary' } as const);
  const endsAt = addMinutes(startsAt, entry.durationMin);
  const timeRange = `${formatTime(startsAt)}–${formatTime(endsAt)}`;

  return (
    <>
      <HeroCard>
        <View className="mb-2 flex-row items-center gap-3">
          {!isLargeText && <StudentAvatar student={student} />}
          <Text variant="bodyStrong" color="onHero" className="flex-1">
            {student.firstName}
          </Text>
          {!isLargeText && (
            <Icon name={ACTIVITY_ICONS[entry.activity]} color="onHeroMuted" size={28} />
          )}
        </View>
        <Text
          variant="stepTitle"
          color="onHero"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {formatClassName(entry.programName, entry.levelName)}
        </Text>
        <Text color="onHeroMuted">
          {isLargeText
            ? `${formatLocalDate(startsAt, 'weekdayShort')}\n${timeRange}`
            : `${formatLocalDate(startsAt, 'weekdayLong')} · ${timeRange}`}
        </Text>
      </HeroCard>
      {entry.isCancelled && (
        <Notice
          tone="danger"
          icon="calendar-remove-outline"
          title={t('session.cancelledTitle')}
          message={entry.cancellationReason ?? t('session.cancelledMessage')}
        />
      )}
      {creditNotice}
      <ListGroup>
        <DetailRow icon="map-marker-outline" label={t('session.venue')} value={entry.venue} />
        <DetailRow
          icon="whistle-outline"
          label={t('session.instructor')}
          value={entry.instructor}
        />
        <DetailRow
          icon="calendar-check-outline"
          label={t('session.attendance')}
          value={<Pill label={t(`session.state.${status.name}`)} tone={status.tone} />}
        />
        {absenceReason ? (
          <DetailRow icon="note-text-outline" label={t('session.reason')} value={absenceReason} />
        ) : null}
      </ListGroup>
    </>
  );
}
