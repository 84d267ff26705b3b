/** The item that `isSelected` matches. The only item of a list is selected without a tap. */
export function findSelectedItem<Item>(
  items: Item[] | undefined,
  isSelected: (item: Item) => boolean,
): Item | undefined {
  return items?.length === 1 ? items[0] : items?.find(isSelected);
}
