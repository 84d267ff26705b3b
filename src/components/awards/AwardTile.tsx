import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { SpringIn } from '../illustrations/SpringIn';
import { Text } from '../text/Text';
import { Medal } from './Medal';
import { NewAwardMark } from './NewAwardMark';
import { useAwardText } from './useAwardText';

export function AwardTile({ award }: { award: Schema<'Award'> }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { kind, date, label } = useAwardText(award, 'short');
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-w-[106px] items-center rounded-card bg-surface p-2.5 active:opacity-70"
      onPress={() => navigation.navigate('AwardDetail', { awardId: award.id })}
    >
      <SpringIn isEnabled={!award.seen}>
        <Medal kind={award.kind} size={62} />
      </SpringIn>
      <Text variant="captionStrong" className="mt-1">
        {kind}
      </Text>
      <Text variant="caption" color="textMuted">
        {date}
      </Text>
      {!award.seen && (
        <View className={isLargeText ? 'mt-1' : 'absolute right-1.5 top-1.5'}>
          <NewAwardMark />
        </View>
      )}
    </Pressable>
  );
}
