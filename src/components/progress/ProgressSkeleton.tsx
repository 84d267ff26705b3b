import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

const SKILL_WIDTHS = ['50%', '65%', '60%', '75%', '55%'] as const;

export function ProgressSkeleton() {
  return (
    <SkeletonFrame>
      <View className="flex-row gap-2">
        <View className="h-10 w-20 rounded-full bg-surface" />
        <View className="h-10 w-20 rounded-full bg-surface" />
      </View>
      <View className="gap-3 rounded-card bg-surface p-4">
        <View className="h-3 w-1/3 rounded-full bg-surfaceMuted" />
        <View className="h-28 flex-row justify-between border-b border-border">
          <View className="mt-3 h-10 w-10 rounded-full bg-surfaceMuted" />
          <View className="mt-11 h-10 w-10 rounded-full bg-surfaceMuted" />
          <View className="h-16 w-16 rounded-full bg-surfaceMuted" />
          <View className="mt-11 h-10 w-10 rounded-full bg-surfaceMuted" />
          <View className="mt-3 h-10 w-10 rounded-full bg-surfaceMuted" />
        </View>
        <View className="my-1 h-4 w-2/5 rounded-full bg-surfaceMuted" />
        {SKILL_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-2.5">
            <View className="h-[22px] w-[22px] rounded-full bg-surfaceMuted" />
            <View className="h-3 rounded-full bg-surfaceMuted" style={{ width }} />
          </View>
        ))}
      </View>
    </SkeletonFrame>
  );
}
