import { clsx } from 'clsx';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { LongWordScaleLimit } from '../account/LongWordScaleLimit';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface DisclosureRowProps {
  title: string;
  subtitle?: string;
  body: string;
}

/** A ListGroup row that expands to show `body`. */
export function DisclosureRow({ title, subtitle, body }: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={clsx(
          'min-h-14 flex-row items-center py-2.5 pl-4 active:bg-surfaceMuted',
          isLargeText ? 'pr-1' : 'gap-3 pr-4',
        )}
      >
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded && (
        <LongWordScaleLimit text={body}>
          <Text color="textMuted" className="px-4 pb-4">
            {body}
          </Text>
        </LongWordScaleLimit>
      )}
    </View>
  );
}
