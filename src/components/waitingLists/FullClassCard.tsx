import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJoinWaitingList, useWaitingListEntry } from '../../hooks/useWaitingLists';
import type { Schema } from '../../services/apiTypes';
import { DetailsText } from '../booking/DetailsText';
import { Button } from '../buttons/Button';
import { Pill } from '../feedback/Pill';
import { showErrorToast, showSuccessToast } from '../feedback/toasts';
import { Card } from '../lists/Card';
import { Text } from '../text/Text';
import { EntryStatusPill } from './EntryStatusPill';
import { LeaveListButton } from './LeaveListButton';

interface FullClassCardProps {
  student: Schema<'Student'>;
  option: Schema<'BookingOption'>;
}

export function FullClassCard({ student, option }: FullClassCardProps) {
  const { t } = useTranslation(['waitingLists', 'booking']);
  const { formatSchedule, formatPriceBreakdown } = useBookingOptionFormat();
  const isOnline = useIsOnline();
  const joinMutation = useJoinWaitingList();
  const { classId, conflict, waitingCount } = option;
  const entry = useWaitingListEntry(student.id, classId);

  const joinList = () =>
    joinMutation.mutate(
      { studentId: student.id, classId },
      {
        onSuccess: () => showSuccessToast(t('full.joined', { name: student.firstName })),
        onError: showErrorToast,
      },
    );

  return (
    <Card className="gap-3">
      <View accessible>
        <Text variant="itemTitle">{formatSchedule(option)}</Text>
        <DetailsText details={[option.venue, option.instructor]} />
        <DetailsText details={[formatPriceBreakdown(option), option.termName]} className="mb-2" />
        {entry ? (
          <EntryStatusPill entry={entry} />
        ) : (
          <Pill
            label={
              conflict
                ? t(`booking:options.conflicts.${conflict}`)
                : t('full.waitingCount', { count: waitingCount })
            }
          />
        )}
      </View>
      {entry && <LeaveListButton entry={entry} />}
      {!entry && !conflict && (
        <Button
          isCompact
          variant="secondary"
          label={t('full.join')}
          isBusy={joinMutation.isPending}
          isDisabled={!isOnline}
          onPress={joinList}
        />
      )}
    </Card>
  );
}
