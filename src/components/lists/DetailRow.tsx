import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';

interface DetailRowProps {
  icon: IconName;
  label: string;
  /** Text, or an element such as a Pill. */
  value: ReactNode;
}

export function DetailRow({ icon, label, value }: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {!isLargeText && <IconTile name={icon} />}
      <View
        className={clsx(
          'flex-1',
          isLargeText ? 'items-start' : 'flex-row flex-wrap items-center justify-between gap-x-3',
        )}
      >
        <Text color="textMuted">{label}</Text>
        {typeof value === 'string' ? (
          <Text variant="bodyStrong" className="shrink">
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
