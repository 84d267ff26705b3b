import { getOnlyRow } from '../../models/database.js';
import type { Centre, NewCentre } from '../../models/schemas/centres.js';
import { centres } from '../../models/tables/centres.js';
import { normalizeSearchText } from '../../rules/searchText.js';
import type { DataContext } from '../context.js';

export async function createCentre({ db }: DataContext, newCentre: NewCentre): Promise<Centre> {
  const searchName = normalizeSearchText(newCentre.name);
  return getOnlyRow(
    await db
      .insert(centres)
      .values({ ...newCentre, searchName })
      .returning(),
  );
}
