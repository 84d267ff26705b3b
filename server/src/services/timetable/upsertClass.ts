import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { ClassInput, StaffClass } from '../../models/schemas/timetable.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { classOfferings, terms } from '../../models/tables/timetable.js';
import type { DataContext } from '../context.js';
import { toStaffClass } from './listPublishedItems.js';
import { lockTimetable } from './lockTimetable.js';
import { assertPublished } from './publishedRows.js';
import { syncSessions } from './syncSessions.js';
import { updateClass } from './updateClass.js';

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
  context: DataContext,
  { id: centreId }: Centre,
  externalId: string,
  input: ClassInput,
): Promise<StaffClass> {
  return context.db.transaction(async (tx) => {
    const centre = await lockTimetable(tx, centreId);
    await assertReferencesExist(tx, centre, input);
    const [previous] = await tx
      .select()
      .from(classOfferings)
      .where(and(eq(classOfferings.centreId, centreId), eq(classOfferings.externalId, externalId)));
    if (previous) {
      await updateClass(context, tx, centre, toStaffClass(previous), input);
      return { ...input, id: previous.id, externalId };
    }

    const { id } = getOnlyRow(
      await tx
        .insert(classOfferings)
        .values({ ...input, centreId, externalId })
        .returning(),
    );
    await syncSessions(tx, centre, {
      classIds: [id],
      now: context.clock.now(),
      includesPast: true,
    });
    return { ...input, id, externalId };
  });
}
