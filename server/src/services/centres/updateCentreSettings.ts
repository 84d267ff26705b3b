import { eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre, CentreSettings } from '../../models/schemas/centres.js';
import { accounts } from '../../models/tables/accounts.js';
import { invoices } from '../../models/tables/billing.js';
import { centres } from '../../models/tables/centres.js';
import { classOfferings } from '../../models/tables/timetable.js';
import { normalizeSearchText } from '../../rules/searchText.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { lockTimetable } from '../timetable/lockTimetable.js';

/** Stored times, due dates and amounts would change their meaning with the timezone or currency. */
async function assertNoClassesOrInvoices(tx: Transaction, centreId: string) {
  const classCount = await tx.$count(classOfferings, eq(classOfferings.centreId, centreId));
  const [invoice] = await tx
    .select({ id: invoices.id })
    .from(invoices)
    .innerJoin(accounts, eq(accounts.id, invoices.accountId))
    .where(eq(accounts.centreId, centreId))
    .limit(1);
  if (classCount > 0 || invoice) {
    throw new AppError(
      'timetable_conflict',
      'timezone and currency are fixed once the centre has a class or an invoice',
    );
  }
}

export function updateCentreSettings(
  { db }: Context,
  staff: StaffActor,
  changes: Partial<CentreSettings>,
): Promise<Centre> {
  return db.transaction(async (tx) => {
    const previous = await lockTimetable(tx, staff.centre.id);
    const { name, timezone, currency } = { ...previous, ...changes };
    if (timezone !== previous.timezone || currency !== previous.currency) {
      await assertNoClassesOrInvoices(tx, previous.id);
    }
    return getOnlyRow(
      await tx
        .update(centres)
        .set({ ...changes, searchName: normalizeSearchText(name) })
        .where(eq(centres.id, previous.id))
        .returning(),
    );
  });
}
