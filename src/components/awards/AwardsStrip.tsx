import { ScrollView, View } from 'react-native';
import type { Schema } from '../../services/apiTypes';
import { AwardTile } from './AwardTile';

const MAX_TILE_COUNT = 10;

/** Shows the leading `MAX_TILE_COUNT` of `awards` (newest first), and any older one that is unseen. */
export function AwardsStrip({ awards }: { awards: Schema<'Award'>[] }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 shrink-0 grow-0">
      <View className="flex-row gap-2 px-4">
        {awards
          .filter((award, index) => index < MAX_TILE_COUNT || !award.seen)
          .map((award) => (
            <AwardTile key={award.id} award={award} />
          ))}
      </View>
    </ScrollView>
  );
}
