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
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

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
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isLargeText && (
          <Text variant="caption" color="textMuted">
            {value}
          </Text>
        )}
      </View>
      {value !== undefined && !isLargeText && (
        <Text variant="caption" color="textMuted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View className={ROW_CLASS_NAME}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surfaceMuted`}
    >
      {content}
      {!isDestructive && <Icon name="chevron-right" />}
    </Pressable>
  );
}
