import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../text/Text';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="tablist"
      className={clsx('rounded-control bg-surfaceMuted p-1', isLargeText ? 'flex-col' : 'flex-row')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={isLargeText ? 0 : 4}
            onPress={() => onChange(option.value)}
            className={clsx(
              'justify-center rounded-[10px] px-2 py-1 active:opacity-70',
              isLargeText ? 'min-h-12' : 'min-h-10 flex-1',
              isSelected ? 'bg-surfaceRaised' : 'bg-transparent',
            )}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
