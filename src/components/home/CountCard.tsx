import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';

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
  const countLabel = t(`${kind}.count`, { count });
  const noun = t(`${kind}.noun`, { count });
  return (
    <Pressable
      role="button"
      aria-label={`${countLabel} ${noun}`}
      onPress={onPress}
      className="min-w-[45%] grow flex-row items-center gap-2.5 rounded-card bg-surface p-3 active:bg-surfaceMuted"
    >
      <IconTile {...TILE_BY_KIND[kind]} />
      <View>
        <Text variant="bodyStrong">{countLabel}</Text>
        <Text variant="caption" color="textMuted">
          {noun}
        </Text>
      </View>
    </Pressable>
  );
}
