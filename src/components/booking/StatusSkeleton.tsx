import { View } from 'react-native';
import { SkeletonFrame } from '../feedback/SkeletonFrame';

/** The shape of a centred illustration with a title and a message. */
export function StatusSkeleton() {
  return (
    <View className="grow justify-center py-4">
      <SkeletonFrame>
        <View className="items-center gap-3">
          <View className="mb-4 h-[152px] w-[152px] rounded-full bg-surfaceMuted" />
          <View className="h-5 w-40 rounded-full bg-surfaceMuted" />
          <View className="h-3.5 w-64 rounded-full bg-surfaceMuted" />
          <View className="h-3.5 w-48 rounded-full bg-surfaceMuted" />
        </View>
      </SkeletonFrame>
    </View>
  );
}
