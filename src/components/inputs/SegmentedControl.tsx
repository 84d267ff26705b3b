import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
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
  return (
    <View role="tablist" className="flex-row rounded-control bg-surfaceMuted p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-10 flex-1 justify-center rounded-[10px] px-2 active:opacity-70',
              isSelected ? 'bg-surface' : 'bg-transparent',
            )}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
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
