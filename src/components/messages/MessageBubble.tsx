import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../text/Text';
import { MessageThumbnail } from './MessageThumbnail';
import { getStaffName, type ThreadItem } from './threadItems';

export function MessageBubble({ item }: { item: ThreadItem }) {
  const { t } = useTranslation('messages');
  const isLargeText = useIsLargeText();
  const staffName = getStaffName(item);
  const senderName = staffName ?? t('you');
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-[18px]',
        isLargeText ? 'max-w-[96%]' : 'max-w-[82%]',
        staffName ? 'rounded-bl-md bg-surface' : 'rounded-br-md bg-primary',
        item.imageSize && (isLargeText ? 'w-full' : 'w-60'),
      )}
    >
      {item.imageSize && (
        <MessageThumbnail
          item={item}
          imageSize={item.imageSize}
          label={staffName ? t('photo.label', { name: staffName }) : t('photo.ownLabel')}
        />
      )}
      {item.body !== '' && (
        <Text
          selectable
          color={staffName ? 'text' : 'onPrimary'}
          accessibilityLabel={`${senderName}: ${item.body}`}
          className="px-3.5 py-2.5"
        >
          {item.body}
        </Text>
      )}
    </View>
  );
}
