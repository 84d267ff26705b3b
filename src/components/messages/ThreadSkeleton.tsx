import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

export function ThreadSkeleton() {
  return (
    <SkeletonFrame>
      <View className="h-10 w-1/2 rounded-[18px] rounded-bl-md bg-surface" />
      <View className="h-16 w-3/4 self-end rounded-[18px] rounded-br-md bg-primaryTint" />
      <View className="h-16 w-3/4 rounded-[18px] rounded-bl-md bg-surface" />
      <View className="h-10 w-2/5 self-end rounded-[18px] rounded-br-md bg-primaryTint" />
    </SkeletonFrame>
  );
}
