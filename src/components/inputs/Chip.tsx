import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../text/Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, leading, role = 'radio' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      className={clsx(
        'min-h-10 max-w-full flex-row items-center gap-2 rounded-full py-1 pr-4 active:opacity-70',
        leading ? 'pl-1.5' : 'pl-4',
        isSelected ? 'bg-primary' : 'bg-surface',
      )}
    >
      {leading}
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
