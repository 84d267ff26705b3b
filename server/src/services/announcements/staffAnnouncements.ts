import { and, eq, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow } from '../../models/database.js';
import type { AnnouncementInput, StaffAnnouncement } from '../../models/schemas/announcements.js';
import type { PageQuery } from '../../models/schemas/paging.js';
import { announcements } from '../../models/tables/announcements.js';
import { programs } from '../../models/tables/pathways.js';
import { classOfferings } from '../../models/tables/timetable.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { lockTimetable } from '../timetable/lockTimetable.js';
import { assertPublished, listPublished } from '../timetable/publishedRows.js';

function toStaffAnnouncement(row: typeof announcements.$inferSelect): StaffAnnouncement {
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
  };
}

function hasExternalId(centreId: string, externalId: string) {
  return and(eq(announcements.centreId, centreId), eq(announcements.externalId, externalId));
}

export function publishAnnouncement(
  { db, clock }: Context,
  { centre }: StaffActor,
  externalId: string,
  input: AnnouncementInput,
): Promise<StaffAnnouncement> {
  return db.transaction(async (tx) => {
    // Keeps the class from being deleted, and serialises repeats of this request.
    await lockTimetable(tx, centre.id);
    if (input.programId) {
      await assertPublished(tx, centre, programs, 'Program', input.programId);
    }
    if (input.classId) {
      await assertPublished(tx, centre, classOfferings, 'Class', input.classId);
    }
    const [previous] = await tx
      .select()
      .from(announcements)
      .where(hasExternalId(centre.id, externalId));
    const announcement = getOnlyRow(
      await tx
        .insert(announcements)
        .values({ ...input, centreId: centre.id, externalId, publishedAt: clock.now() })
        .onConflictDoUpdate({
          target: [announcements.centreId, announcements.externalId],
          set: input,
        })
        .returning(),
    );

    const hasNewAudience =
      previous?.programId !== input.programId || previous.classId !== input.classId;
    if (hasNewAudience || previous.title !== input.title || previous.body !== input.body) {
      const job = { announcementId: announcement.id, shouldNotify: hasNewAudience };
      await enqueueJob(tx, 'fan_out_announcement', job);
    }
    return toStaffAnnouncement(announcement);
  });
}

export function withdrawAnnouncement(
  { db, clock }: Context,
  { centre }: StaffActor,
  externalId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [announcement] = await tx
      .update(announcements)
      .set({ withdrawnAt: sql`coalesce(${announcements.withdrawnAt}, ${clock.now()})` })
      .where(hasExternalId(centre.id, externalId))
      .returning({ announcementId: announcements.id });
    if (!announcement) {
      throw createNotFoundError('Announcement', externalId);
    }
    await enqueueJob(tx, 'fan_out_announcement', { ...announcement, shouldNotify: false });
  });
}

export async function listStaffAnnouncements(
  { db }: Context,
  { centre }: StaffActor,
  query: PageQuery,
) {
  const page = await listPublished(db, centre, announcements, query);
  return { ...page, items: page.items.map(toStaffAnnouncement) };
}
