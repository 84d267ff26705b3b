import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

/** Labelled fields, below the placeholder shapes in `children`. */
export function FormSkeleton({ fieldCount, children }: PropsWithChildren<{ fieldCount: number }>) {
  return (
    <SkeletonFrame>
      {children}
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2 pt-1">
          <View className="h-3.5 w-20 rounded-full bg-surfaceMuted" />
          <View className="h-[52px] rounded-control bg-surface" />
        </View>
      ))}
    </SkeletonFrame>
  );
}
