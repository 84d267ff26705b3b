import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';

/** Two cards share a row until the text size makes them wrap. */
const MIN_CARD_WIDTH = 130;

const TILE_BY_KIND = {
  messages: { name: 'chat-outline', tone: 'blue' },
  awards: { name: 'star-outline', tone: 'amber' },
} as const;

interface CountCardProps {
  kind: keyof typeof TILE_BY_KIND;
  count: number;
  onPress: () => void;
}

export function CountCard({ kind, count, onPress }: CountCardProps) {
  const { t } = useTranslation('home');
  const { fontScale } = useWindowDimensions();
  const countLabel = t(`${kind}.count`, { count });
  const noun = t(`${kind}.noun`, { count });
  return (
    <Pressable
      role="button"
      aria-label={`${countLabel} ${noun}`}
      onPress={onPress}
      className="grow flex-row items-center gap-2 rounded-card bg-surface py-3 pl-3 pr-1 active:bg-surfaceMuted"
      style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}
    >
      <IconTile {...TILE_BY_KIND[kind]} />
      <View className="shrink">
        <Text variant="bodyStrong">{countLabel}</Text>
        <Text variant="caption" color="textMuted">
          {noun}
        </Text>
      </View>
    </Pressable>
  );
}
