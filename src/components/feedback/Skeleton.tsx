import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonFrame } from './SkeletonFrame';

/** One block per entry of `blockHeights`, matching the cards that will replace them. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }) {
  return (
    <SkeletonFrame>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </SkeletonFrame>
  );
}
