import { View } from 'react-native';

const ROW_HEIGHT = 60;

/** A card with as many rows of a tile and two lines as fit. Below one row, it is a plain bar. */
export function SkeletonBlock({ height }: { height: number }) {
  const rowCount = Math.floor(height / ROW_HEIGHT);
  if (rowCount === 0) {
    return <View className="rounded-control bg-surfaceMuted" style={{ height }} />;
  }
  return (
    <View className="justify-evenly rounded-card bg-surface px-4" style={{ height }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-control bg-surfaceMuted" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/4 rounded-full bg-surfaceMuted" />
            <View className="h-2.5 w-1/2 rounded-full bg-surfaceMuted" />
          </View>
        </View>
      ))}
    </View>
  );
}
