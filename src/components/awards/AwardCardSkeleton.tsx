import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

export function AwardCardSkeleton() {
  return (
    <SkeletonFrame>
      <View className="items-center gap-3 rounded-hero bg-surface px-5 py-9">
        <View className="mb-6 h-[168px] w-[168px] rounded-full bg-surfaceMuted" />
        <View className="h-3 w-1/4 rounded-full bg-surfaceMuted" />
        <View className="mb-3 h-6 w-3/5 rounded-full bg-surfaceMuted" />
        <View className="h-3.5 w-full rounded-full bg-surfaceMuted" />
        <View className="h-3.5 w-3/4 rounded-full bg-surfaceMuted" />
      </View>
    </SkeletonFrame>
  );
}
