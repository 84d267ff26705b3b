import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { Medal } from './Medal';
import { NewAwardMark } from './NewAwardMark';
import { useAwardText } from './useAwardText';

export function AwardRow({ award }: { award: Schema<'Award'> }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { kind, byline, label } = useAwardText(award, 'long');
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="mt-3 flex-row items-center gap-3 rounded-card bg-surface p-3 active:opacity-70"
      onPress={() => navigation.navigate('AwardDetail', { awardId: award.id })}
    >
      {!isLargeText && <Medal kind={award.kind} size={60} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          {isLargeText && <Medal kind={award.kind} size={36} />}
          <Text variant="itemTitle">{kind}</Text>
          {!award.seen && <NewAwardMark />}
        </View>
        <Text variant="caption" numberOfLines={isLargeText ? 4 : 2}>
          {award.note}
        </Text>
        <Text variant="caption" color="textMuted">
          {byline}
        </Text>
      </View>
      {!isLargeText && <Icon name="chevron-right" />}
    </Pressable>
  );
}
