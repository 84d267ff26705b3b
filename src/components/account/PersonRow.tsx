import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { hasLongWord } from '../../utils/lineBreaks';
import { Icon } from '../icons/Icon';
import { Avatar } from '../students/Avatar';
import { Text } from '../text/Text';
import { LongWordScaleLimit } from './LongWordScaleLimit';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  /** Follows `name` in a lighter weight, so that siblings are easy to tell apart. */
  lastName?: string;
  tone: Tone;
  subtitle?: string;
  accessibilityHint?: string;
  onPress?: () => void;
}

/** A ListGroup row. With large text a long `name` gets the full width and stops at 150%. */
export function PersonRow({
  name,
  lastName,
  tone,
  subtitle,
  accessibilityHint,
  onPress,
  children,
}: PersonRowProps) {
  const isLargeText = useIsLargeText();
  const fullName = lastName === undefined ? name : `${name} ${lastName}`;
  const hasChevron = onPress !== undefined && !(isLargeText && hasLongWord(fullName));
  const largeTextPadding = hasChevron ? 'pr-1' : 'pr-3';
  const rowClassName = clsx(
    'flex-row items-center py-3 pl-4',
    isLargeText ? largeTextPadding : 'gap-3 pr-4',
  );
  const content = (
    <LongWordScaleLimit text={fullName}>
      {!isLargeText && <Avatar name={name} tone={tone} size={44} />}
      <View className="flex-1">
        <Text variant="itemTitle">
          {name}
          {lastName !== undefined && <Text> {lastName}</Text>}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </LongWordScaleLimit>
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
      {hasChevron && <Icon name="chevron-right" />}
    </Pressable>
  );
}
