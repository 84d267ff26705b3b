import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Text } from '../text/Text';

/** Two cards share a row until the text size makes them wrap. */
const MIN_CARD_WIDTH = 130;

interface CountCardProps {
  countLabel: string;
  noun: string;
  leading: ReactNode;
  onPress: () => void;
}

export function CountCard({ countLabel, noun, leading, onPress }: CountCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="button"
      aria-label={`${countLabel} ${noun}`}
      onPress={onPress}
      className="grow flex-row items-center gap-2 rounded-card bg-surface py-3 pl-3 pr-1 active:bg-surfaceMuted"
      style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}
    >
      {leading}
      <View className="shrink">
        <Text variant="bodyStrong">{countLabel}</Text>
        <Text variant="caption" color="textMuted">
          {noun}
        </Text>
      </View>
    </Pressable>
  );
}
