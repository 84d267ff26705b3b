import { min } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../models/database.js';
import type { AwardQuery, NewAward } from '../../models/schemas/awards.js';
import { createNestedPage, isAfterNestedCursor } from '../../models/schemas/nestedPaging.js';
import { accounts } from '../../models/tables/accounts.js';
import { awards } from '../../models/tables/awards.js';
import { students } from '../../models/tables/students.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { listStudentViewers } from '../notifications/recipients.js';
import { lockCentreStudent } from '../students/studentAccess.js';

function toStaffAward(award: typeof awards.$inferSelect) {
  return { ...award, awardedAt: award.awardedAt.toISOString() };
}

async function emitAwardNew({ db, realtime }: Context, awardId: string, studentId: string) {
  const viewers = await listStudentViewers(db, [studentId]);
  const membershipIds = viewers.map((viewer) => viewer.membershipId);
  realtime.emitToMemberships(membershipIds, 'award:new', { awardId, studentId });
}

export async function grantAward(
  context: Context,
  staff: StaffActor,
  input: NewAward & { studentId: string },
) {
  const { award, isNew } = await context.db.transaction(async (tx) => {
    await lockCentreStudent(tx, staff, input.studentId);
    const [existingAward] = await tx
      .select()
      .from(awards)
      .where(and(eq(awards.studentId, input.studentId), eq(awards.externalId, input.externalId)));
    if (existingAward) {
      return { award: existingAward, isNew: false };
    }

    const now = context.clock.now();
    const awardedAt = min([input.awardedAt ?? now, now]);
    const newAward = getOnlyRow(
      await tx
        .insert(awards)
        .values({ ...input, awardedAt })
        .returning(),
    );
    await enqueueNotification(context, tx, 'award_granted', { awardId: newAward.id });
    return { award: newAward, isNew: true };
  });
  if (isNew) {
    await emitAwardNew(context, award.id, award.studentId);
  }
  return toStaffAward(award);
}

export async function listCentreAwards({ db }: Context, staff: StaffActor, query: AwardQuery) {
  const rows = await db
    .select({ award: awards, accountId: accounts.id })
    .from(awards)
    .innerJoin(students, eq(students.id, awards.studentId))
    .innerJoin(accounts, eq(accounts.id, students.accountId))
    .where(
      and(
        eq(accounts.centreId, staff.centre.id),
        query.studentId ? eq(awards.studentId, query.studentId) : undefined,
        isAfterNestedCursor(accounts.id, awards.id, query.cursor),
      ),
    )
    .orderBy(accounts.id, awards.id)
    .limit(query.limit + 1);
  return createNestedPage(
    rows.map(({ award, accountId }) => ({ ...toStaffAward(award), accountId })),
    query,
    (row) => row.accountId,
  );
}
