import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Waves } from '../illustrations/Waves';

export function HeroCard({ children }: PropsWithChildren) {
  return (
    <View className="overflow-hidden rounded-hero bg-hero">
      <Waves />
      <View className="gap-1 p-[18px]">{children}</View>
    </View>
  );
}
