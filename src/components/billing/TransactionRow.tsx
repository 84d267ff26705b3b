import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { Pressable, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinLastWords } from '../../utils/joinLastWords';
import { DetailsText } from '../booking/DetailsText';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface TransactionRowProps {
  title: string;
  details: (string | null)[];
  amount: string;
  status: ComponentProps<typeof Pill>;
  onPress?: () => void;
}

/** An invoice, a payment or a refund in a ListGroup. */
export function TransactionRow({ title, details, amount, status, onPress }: TransactionRowProps) {
  const { formatMoney } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const content = (
    <View className={clsx('flex-1', isLargeText ? 'gap-1' : 'flex-row gap-3')}>
      <View className={clsx('gap-1', !isLargeText && 'flex-1')}>
        <Text variant="bodyStrong">{joinLastWords(title)}</Text>
        <DetailsText details={details} />
      </View>
      <View
        className={clsx(
          'gap-x-3 gap-y-1',
          isLargeText ? 'flex-row flex-wrap items-center' : 'items-end',
        )}
      >
        <Text variant="itemTitle">{formatMoney(amount)}</Text>
        <Pill {...status} />
      </View>
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-1 py-3 pl-4 pr-2 active:bg-surfaceMuted"
    >
      {content}
      <Icon name="chevron-right" />
    </Pressable>
  ) : (
    <View accessible className="flex-row px-4 py-3">
      {content}
    </View>
  );
}
