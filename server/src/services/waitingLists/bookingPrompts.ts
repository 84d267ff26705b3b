import { sql } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { BookingPrompts } from '../../models/schemas/waitingLists.js';
import { students } from '../../models/tables/students.js';
import { waitingListEntries } from '../../models/tables/waitingLists.js';
import { VIEWER_PLACEHOLDERS } from '../schedule/scheduleEntries.js';
import { selectEntries } from './entryQueries.js';

/** A field of Home's prepared statement. Its lists are empty for a relative. */
export function selectBookingPrompts(db: Database) {
  const { accountId, role } = VIEWER_PLACEHOLDERS;
  const now = sql.placeholder('now');
  const isOwnStudent = sql`${students.accountId} = ${accountId} and ${role} = 'holder'`;
  const entries = selectEntries(db, isOwnStudent, now).orderBy(
    waitingListEntries.offerExpiresAt,
    waitingListEntries.sequence,
  );
  return sql<BookingPrompts>`json_build_object('waitingListEntries', array${entries})`;
}
