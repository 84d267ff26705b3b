import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { isSameYear } from '../../utils/dates';
import { Text } from '../text/Text';
import { MessageBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';
import { RejectionActions } from './RejectionActions';
import { getStaffName, isDelivered, type ThreadItem } from './threadItems';

interface MessageRowProps {
  item: ThreadItem;
  previousItem: ThreadItem | undefined;
}

/** Draws its own day separator, so that dates are computed only for rows on screen. */
export const MessageRow = memo(function MessageRow({ item, previousItem }: MessageRowProps) {
  const { today, getLocalDate, formatRelativeDate } = useCentreFormat();
  const getDate = (dated: ThreadItem) => (isDelivered(dated) ? getLocalDate(dated.sentAt) : today);
  const date = getDate(item);
  const isFirstOfDay = !previousItem || getDate(previousItem) !== date;
  const isThisYear = isSameYear(date, today);
  const staffName = getStaffName(item);
  const isNewSender = isFirstOfDay || getStaffName(previousItem) !== staffName;

  return (
    <View className={clsx('gap-1 pt-2.5', staffName ? 'items-start' : 'items-end')}>
      {isFirstOfDay && (
        <Text
          variant="captionStrong"
          color="textMuted"
          role="heading"
          className="self-center py-1.5"
        >
          {formatRelativeDate(date, isThisYear ? 'weekdayLong' : 'full')}
        </Text>
      )}
      {staffName !== undefined && isNewSender && (
        <Text variant="captionStrong" color="textMuted" className="px-3">
          {staffName}
        </Text>
      )}
      <MessageBubble item={item} />
      <MessageStatus item={item} />
      {!isDelivered(item) && item.errorCode && (
        <RejectionActions clientId={item.clientId} errorCode={item.errorCode} />
      )}
    </View>
  );
});
