import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { ClassInput, StaffClass } from '../../models/schemas/timetable.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { classOfferings, sessions, terms } from '../../models/tables/timetable.js';
import { getInstant, getLocalDate } from '../../rules/calendar.js';
import { getRollingRange, listSessionDates } from '../../rules/sessionDates.js';
import type { Context } from '../context.js';
import { assertPublished } from './publishedRows.js';

async function assertReferencesExist(tx: Transaction, centre: Centre, input: ClassInput) {
  await assertPublished(tx, centre, programs, 'Program', input.programId);
  if (input.termId) {
    await assertPublished(tx, centre, terms, 'Term', input.termId);
  }
  const [level] = await tx
    .select({ id: levels.id })
    .from(levels)
    .innerJoin(programs, eq(programs.pathwayId, levels.pathwayId))
    .where(and(eq(levels.id, input.levelId), eq(programs.id, input.programId)));
  if (!level) {
    throw createNotFoundError(`In the pathway of program ${input.programId}, level`, input.levelId);
  }
}

export function upsertClass(
  { db, clock }: Context,
  centre: Centre,
  externalId: string,
  input: ClassInput,
): Promise<StaffClass> {
  return db.transaction(async (tx) => {
    await assertReferencesExist(tx, centre, input);
    const { id } = getOnlyRow(
      await tx
        .insert(classOfferings)
        .values({ ...input, centreId: centre.id, externalId })
        .onConflictDoUpdate({
          target: [classOfferings.centreId, classOfferings.externalId],
          set: input,
        })
        .returning(),
    );
    const [term] = input.termId
      ? await tx.select().from(terms).where(eq(terms.id, input.termId))
      : [];
    const range = term ?? getRollingRange(getLocalDate(clock.now(), centre.timezone));
    const newSessions = listSessionDates(input.weekday, range, []).map((plannedDate) => ({
      classId: id,
      plannedDate,
      startsAt: getInstant(plannedDate, input.startTime, centre.timezone),
    }));
    if (newSessions.length > 0) {
      await tx.insert(sessions).values(newSessions).onConflictDoNothing();
    }
    return { ...input, id, externalId };
  });
}
