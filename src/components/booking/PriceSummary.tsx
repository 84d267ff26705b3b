import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { Text } from '../text/Text';

export function PriceSummary({ label, amount }: { label: string; amount: string }) {
  const { formatMoney } = useCentreFormat();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="textMuted">{label}</Text>
      <Text variant="price">{formatMoney(amount)}</Text>
    </View>
  );
}
