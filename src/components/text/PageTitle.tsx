import { View } from 'react-native';
import { Text } from './Text';

interface PageTitleProps {
  title: string;
  subtitle?: string;
}

/** The question or heading that opens a form or a step. */
export function PageTitle({ title, subtitle }: PageTitleProps) {
  return (
    <View className="mb-1 gap-1">
      <Text variant="stepTitle" role="heading">
        {title}
      </Text>
      {subtitle !== undefined && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}
