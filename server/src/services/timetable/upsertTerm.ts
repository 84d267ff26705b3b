import { getOnlyRow } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { StaffTerm, TermInput } from '../../models/schemas/timetable.js';
import { terms } from '../../models/tables/timetable.js';
import type { Context } from '../context.js';

export async function upsertTerm(
  { db }: Context,
  centre: Centre,
  externalId: string,
  input: TermInput,
): Promise<StaffTerm> {
  return getOnlyRow(
    await db
      .insert(terms)
      .values({ ...input, centreId: centre.id, externalId })
      .onConflictDoUpdate({ target: [terms.centreId, terms.externalId], set: input })
      .returning(),
  );
}
