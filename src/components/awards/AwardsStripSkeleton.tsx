import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

const TILE_COUNT = 3;

export function AwardsStripSkeleton() {
  return (
    <SkeletonFrame>
      <View className="flex-row gap-2">
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} className="flex-1 items-center gap-2 rounded-card bg-surface p-3.5">
            <View className="h-14 w-14 rounded-full bg-surfaceMuted" />
            <View className="h-3 w-4/5 rounded-full bg-surfaceMuted" />
            <View className="h-2.5 w-1/2 rounded-full bg-surfaceMuted" />
          </View>
        ))}
      </View>
    </SkeletonFrame>
  );
}
