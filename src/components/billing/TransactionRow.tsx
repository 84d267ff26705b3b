import type { ComponentProps } from 'react';
import { Pressable, View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface TransactionRowProps {
  title: string;
  subtitle: string;
  amount: string;
  status: ComponentProps<typeof Pill>;
  onPress?: () => void;
}

/** An invoice, a payment or a refund in a ListGroup. */
export function TransactionRow({ title, subtitle, amount, status, onPress }: TransactionRowProps) {
  const { formatMoney } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const content = (
    <View className="flex-1 gap-1">
      <View className={isLargeText ? 'flex-col' : 'flex-row justify-between gap-3'}>
        <Text variant="bodyStrong" className="shrink">
          {title}
        </Text>
        <Text variant="itemTitle" className="shrink-0">
          {formatMoney(amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="textMuted" className="shrink">
          {subtitle}
        </Text>
        <Pill {...status} />
      </View>
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-2 py-3 pl-4 pr-3 active:bg-surfaceMuted"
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
