import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

const VARIANTS = {
  primary: { className: 'bg-primary active:bg-primaryPressed', color: 'onPrimary' },
  secondary: { className: 'bg-primaryTint active:opacity-70', color: 'primary' },
  danger: { className: 'bg-danger active:opacity-80', color: 'surface' },
  plain: { className: 'bg-transparent active:opacity-60', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  /** For screen readers, when several buttons on a screen share one label. */
  accessibleName?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  accessibleName = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const color = isDisabled ? 'textMuted' : VARIANTS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        isCompact ? 'min-h-12' : 'min-h-[52px]',
        isCompact || isLargeText ? 'px-4' : 'px-6',
        isDisabled && variant !== 'plain'
          ? 'bg-surfaceMuted active:opacity-100'
          : VARIANTS[variant].className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'itemTitle'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
