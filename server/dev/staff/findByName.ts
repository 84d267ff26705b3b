import { normalizeSearchText } from '../../src/rules/searchText.js';

/** The item whose name is `search`, or else the only one whose name contains it. */
export function findByName<Item>(
  kind: string,
  items: Item[],
  getName: (item: Item) => string,
  search: string,
): Item {
  const searchText = normalizeSearchText(search);
  const getSearchName = (item: Item) => normalizeSearchText(getName(item));
  const exactMatches = items.filter((item) => getSearchName(item) === searchText);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : items.filter((item) => getSearchName(item).includes(searchText));

  const [match] = matches;
  if (match !== undefined && matches.length === 1) {
    return match;
  }
  const candidates = (matches.length > 0 ? matches : items).map(getName).join('; ') || 'none';
  const problem = matches.length > 0 ? `More than one ${kind}` : `No ${kind}`;
  throw new Error(`${problem} matches "${search}". Candidates: ${candidates}`);
}
