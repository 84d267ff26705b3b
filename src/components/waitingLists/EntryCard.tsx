import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';
import { DetailsText } from '../booking/DetailsText';
import { Card } from '../lists/Card';
import { StudentAvatar } from '../students/StudentAvatar';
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
          <DetailsText
            variant="itemTitle"
            color="text"
            details={[entry.student.firstName, formatWeeklyTime(entry)]}
          />
          <DetailsText
            details={[formatClassName(entry.programName, entry.levelName), entry.termName]}
            className="mb-2"
          />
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
