/**
 * The item whose id is `selectedId`. The only item of a list is preselected, but never in place of
 * a selected item that has left the list.
 */
export function findSelectedItem<Item>(
  items: Item[] | undefined,
  selectedId: string | undefined,
  getId: (item: Item) => string,
): Item | undefined {
  if (selectedId === undefined) {
    return items?.length === 1 ? items[0] : undefined;
  }
  return items?.find((item) => getId(item) === selectedId);
}
