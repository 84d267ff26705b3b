import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface ListRowProps {
  /** A string, or nested Text. */
  title: ReactNode;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. Large text moves it below the title. */
  value?: string;
  /** Decorative. Large text omits it. */
  leading?: ReactNode;
  /** Large text moves it below the title. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center py-2.5 pl-4';

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const titles = (
    <>
      <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </>
  );
  const valueText = value !== undefined && (
    <Text
      variant="caption"
      color="textMuted"
      className={isLargeText ? 'text-left' : 'max-w-[45%] text-right'}
    >
      {value}
    </Text>
  );
  const content = isLargeText ? (
    <View className="flex-1">
      {titles}
      {valueText}
      {trailing ? <View className="flex-row py-1">{trailing}</View> : null}
    </View>
  ) : (
    <>
      {leading}
      <View className="flex-1">{titles}</View>
      {valueText}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View className={clsx(ROW_CLASS_NAME, 'gap-3 pr-4')}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        ROW_CLASS_NAME,
        'active:bg-surfaceMuted',
        isLargeText ? 'pr-1' : 'gap-3 pr-4',
      )}
    >
      {content}
      {!isDestructive && <Icon name="chevron-right" />}
    </Pressable>
  );
}
