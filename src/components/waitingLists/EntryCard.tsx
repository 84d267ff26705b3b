import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { Card } from '../lists/Card';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';
import { EntryStatusPill } from './EntryStatusPill';
import { LeaveListButton } from './LeaveListButton';
import { ViewOfferButton } from './ViewOfferButton';

export function EntryCard({ entry }: { entry: Schema<'WaitingListEntry'> }) {
  const { formatWeeklyTime } = useBookingOptionFormat();
  const isLargeText = useIsLargeText();
  return (
    <Card className="pb-1">
      <View accessible className="flex-row gap-3 pb-3">
        {!isLargeText && <StudentAvatar student={entry.student} />}
        <View className="flex-1">
          <Text variant="itemTitle">{`${entry.student.firstName} · ${formatWeeklyTime(entry)}`}</Text>
          <Text variant="caption" color="textMuted" className="mb-2">
            {`${entry.programName} · ${entry.levelName} · ${entry.termName}`}
          </Text>
          <EntryStatusPill entry={entry} />
        </View>
      </View>
      {entry.offerExpiresAt ? (
        <ViewOfferButton entry={entry} />
      ) : (
        <View className="h-px bg-border" />
      )}
      <LeaveListButton entry={entry} />
    </Card>
  );
}
