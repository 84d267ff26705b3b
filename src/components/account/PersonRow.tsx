import { clsx } from 'clsx';
import { type PropsWithChildren, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { hasLongWord } from '../../utils/lineBreaks';
import { Icon } from '../icons/Icon';
import { Avatar } from '../students/Avatar';
import { Text } from '../text/Text';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  tone: Tone;
  subtitle?: string;
  accessibilityHint?: string;
  onPress?: () => void;
}

/** A ListGroup row. With large text a long `name` gets the full width and stops at 150%. */
export function PersonRow({
  name,
  tone,
  subtitle,
  accessibilityHint,
  onPress,
  children,
}: PersonRowProps) {
  const isLargeText = useIsLargeText();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isNameLong = hasLongWord(name);
  const rowClassName = clsx('flex-row items-center py-3 pl-4', isLargeText ? 'pr-1' : 'gap-3 pr-4');
  const content = (
    <MaxFontScaleContext value={isNameLong ? REDUCED_MAX_FONT_SCALE : maxFontScale}>
      {!isLargeText && <Avatar name={name} tone={tone} size={44} />}
      <View className="flex-1">
        <Text variant="itemTitle">{name}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </MaxFontScaleContext>
  );

  if (!onPress) {
    return <View className={rowClassName}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      className={clsx(rowClassName, 'active:bg-surfaceMuted')}
    >
      {content}
      {!(isLargeText && isNameLong) && <Icon name="chevron-right" />}
    </Pressable>
  );
}
