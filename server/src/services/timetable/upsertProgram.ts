import { and, eq, ne } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { ProgramInput, StaffProgram } from '../../models/schemas/pathways.js';
import { levels, pathways, programs } from '../../models/tables/pathways.js';
import { classOfferings } from '../../models/tables/timetable.js';
import type { DataContext } from '../context.js';
import { lockTimetable } from './lockTimetable.js';
import { assertPublished } from './publishedRows.js';

async function assertClassesStayInPathway(tx: Transaction, program: StaffProgram) {
  const classesInOtherPathway = await tx
    .select({ externalId: classOfferings.externalId })
    .from(classOfferings)
    .innerJoin(levels, eq(levels.id, classOfferings.levelId))
    .where(and(eq(classOfferings.programId, program.id), ne(levels.pathwayId, program.pathwayId)));
  if (classesInOtherPathway.length > 0) {
    const externalIds = classesInOtherPathway.map((row) => row.externalId).join(', ');
    throw new AppError(
      'timetable_conflict',
      `pathwayId cannot change while classes use the previous pathway's levels: ${externalIds}`,
    );
  }
}

export function upsertProgram(
  { db }: DataContext,
  centre: Centre,
  externalId: string,
  input: ProgramInput,
): Promise<StaffProgram> {
  return db.transaction(async (tx) => {
    await lockTimetable(tx, centre.id);
    await assertPublished(tx, centre, pathways, 'Pathway', input.pathwayId);
    const program = getOnlyRow(
      await tx
        .insert(programs)
        .values({ ...input, centreId: centre.id, externalId })
        .onConflictDoUpdate({ target: [programs.centreId, programs.externalId], set: input })
        .returning(),
    );
    await assertClassesStayInPathway(tx, program);
    return program;
  });
}
