import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';

const MIN_TEXT_WIDTH = 192;

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** A compact Button. When the row is too narrow, it fills a row of its own below the text. */
  action?: ReactNode;
  /** Gives the action its own row at any width, for a long message. */
  isActionBelow?: boolean;
}

export function Notice({ tone, icon, title, message, action, isActionBelow = false }: NoticeProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      className="flex-row flex-wrap items-center gap-3 rounded-card p-4"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <View
        accessible
        className="shrink grow-[100] flex-row gap-3"
        style={{ flexBasis: isLargeText || isActionBelow ? '100%' : MIN_TEXT_WIDTH }}
      >
        {!isLargeText && <Icon name={icon} color={tone} size={24} />}
        <View className="flex-1 justify-center gap-0.5">
          {title !== undefined && (
            <Text variant="itemTitle" color={tone}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        </View>
      </View>
      {action ? <View className="shrink grow">{action}</View> : null}
    </View>
  );
}
