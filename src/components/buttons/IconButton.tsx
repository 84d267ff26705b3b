import { Pressable } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../icons/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} color={isDisabled ? 'borderStrong' : color} size={size} />
    </Pressable>
  );
}
