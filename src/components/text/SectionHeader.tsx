import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="section" role="heading" className="max-w-full">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          hitSlop={14}
          className="max-w-full active:opacity-60"
          onPress={action.onPress}
        >
          <Text variant="bodyStrong" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
