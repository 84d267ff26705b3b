import { and, desc, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import type { Database } from '../../models/database.js';
import type { Announcement, UnreadAnnouncements } from '../../models/schemas/announcements.js';
import { memberships } from '../../models/tables/accounts.js';
import { announcementReads, announcements } from '../../models/tables/announcements.js';
import { levels, programs } from '../../models/tables/pathways.js';
import { classOfferings } from '../../models/tables/timetable.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { isInAudience, listAudienceIds } from './audience.js';

const RETENTION_PERIOD = sql`interval '365 days'`;
const LATEST_FIRST = [desc(announcements.publishedAt), desc(announcements.id)];

const isOwnRead = and(
  eq(announcementReads.announcementId, announcements.id),
  eq(announcementReads.userId, memberships.userId),
);

function isListedFor(membershipId: string | Placeholder, now: Date | Placeholder): SQL | undefined {
  return and(
    eq(memberships.id, membershipId),
    isNull(announcements.withdrawnAt),
    sql`${announcements.publishedAt} > ${now}::timestamptz - ${RETENTION_PERIOD}`,
  );
}

/** A subquery for Home's statement, with the placeholders `membershipId` and `now`. */
export function selectUnreadAnnouncements(db: Database) {
  const summaryJson = sql`json_build_object(
    'count', count(*) over (),
    'latest', json_build_object(
      'id', ${announcements.id}, 'title', ${announcements.title}, 'body', ${announcements.body}
    )
  )`;
  const summary = db
    .select({ summary: summaryJson.as('summary') })
    .from(memberships)
    .innerJoin(announcements, isInAudience(db))
    .leftJoin(announcementReads, isOwnRead)
    .where(
      and(
        isListedFor(sql.placeholder('membershipId'), sql.placeholder('now')),
        isNull(announcementReads.userId),
      ),
    )
    .orderBy(...LATEST_FIRST)
    .limit(1);
  return sql<UnreadAnnouncements | null>`${summary}`;
}

export async function listAnnouncements(
  { db, clock }: Context,
  member: MemberActor,
): Promise<Announcement[]> {
  const rows = await db
    .select({
      id: announcements.id,
      title: announcements.title,
      body: announcements.body,
      programName: programs.name,
      levelName: levels.name,
      publishedAt: announcements.publishedAt,
      isRead: sql<boolean>`${announcementReads.userId} is not null`,
    })
    .from(memberships)
    .innerJoin(announcements, isInAudience(db))
    .leftJoin(announcementReads, isOwnRead)
    .leftJoin(classOfferings, eq(classOfferings.id, announcements.classId))
    .leftJoin(levels, eq(levels.id, classOfferings.levelId))
    .leftJoin(
      programs,
      eq(programs.id, sql`coalesce(${announcements.programId}, ${classOfferings.programId})`),
    )
    .where(isListedFor(member.membershipId, clock.now()))
    .orderBy(...LATEST_FIRST);
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export async function markAnnouncementRead(
  { db, clock }: Context,
  { membershipId, userId }: MemberActor,
  announcementId: string,
): Promise<void> {
  const readerIds = await listAudienceIds(
    db,
    announcementId,
    isListedFor(membershipId, clock.now()),
  );
  if (readerIds.length === 0) {
    throw createNotFoundError('Announcement', announcementId);
  }
  await db.insert(announcementReads).values({ announcementId, userId }).onConflictDoNothing();
}
