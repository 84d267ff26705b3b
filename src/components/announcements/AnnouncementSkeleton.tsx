import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

/** The shape of `AnnouncementArticle`: a title, a date and a paragraph. */
export function AnnouncementSkeleton() {
  return (
    <SkeletonFrame>
      <View className="gap-3 rounded-card bg-surface p-4">
        <View className="h-6 w-3/4 rounded-full bg-surfaceMuted" />
        <View className="mb-3 h-2.5 w-1/3 rounded-full bg-surfaceMuted" />
        <View className="h-3.5 rounded-full bg-surfaceMuted" />
        <View className="h-3.5 rounded-full bg-surfaceMuted" />
        <View className="h-3.5 w-2/3 rounded-full bg-surfaceMuted" />
      </View>
    </SkeletonFrame>
  );
}
