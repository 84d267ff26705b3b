import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { getStaffName, isDelivered, type ThreadItem } from './threadItems';

const STATUS_STYLES = {
  pending: { icon: 'clock-outline', iconColor: 'textMuted', textColor: 'textMuted' },
  failed: { icon: 'alert-circle-outline', iconColor: 'danger', textColor: 'danger' },
  sent: { icon: 'check', iconColor: 'textMuted', textColor: 'textMuted' },
  read: { icon: 'check-all', iconColor: 'primary', textColor: 'textMuted' },
} as const;

function getStatus(item: ThreadItem): keyof typeof STATUS_STYLES {
  if (isDelivered(item)) {
    return item.readAt ? 'read' : 'sent';
  }
  return item.errorCode ? 'failed' : 'pending';
}

/** The time, and for the member's own messages how far they have got. */
export function MessageStatus({ item }: { item: ThreadItem }) {
  const { t } = useTranslation('messages');
  const { formatTime } = useCentreFormat();
  const status = getStatus(item);
  const { icon, iconColor, textColor } = STATUS_STYLES[status];
  return (
    <View accessible className="flex-row items-center gap-1 px-1.5">
      {isDelivered(item) && (
        <Text variant="caption" color="textMuted">
          {formatTime(item.sentAt)}
        </Text>
      )}
      {getStaffName(item) === undefined && (
        <>
          <Icon name={icon} color={iconColor} size={15} />
          <Text variant="caption" color={textColor}>
            {t(`status.${status}`)}
          </Text>
        </>
      )}
    </View>
  );
}
