import { useState } from 'react';

const PAGE_SIZE = 12;

/** Renders a long list that is already loaded a page at a time. */
export function useShowMore<Item>(items: Item[]) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
