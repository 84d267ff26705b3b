import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../icons/Icon';

const ICONS_BY_ROLE = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface ChoiceCardProps extends PropsWithChildren {
  /** The accessible name, where it is not the card's text. */
  label?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  role?: keyof typeof ICONS_BY_ROLE;
}

export function ChoiceCard({
  label,
  isSelected,
  isDisabled = false,
  onPress,
  role = 'radio',
  children,
}: ChoiceCardProps) {
  const isLargeText = useIsLargeText();
  const selectionIcon = ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'rounded-card border-2 bg-surface p-3.5 active:opacity-80',
        isLargeText ? 'flex-col gap-1' : 'flex-row items-center gap-3',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <Icon
        name={isDisabled ? 'minus-circle-outline' : selectionIcon}
        color={isSelected ? 'primary' : 'borderStrong'}
        size={24}
      />
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>{children}</View>
    </Pressable>
  );
}
