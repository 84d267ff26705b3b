import { and, eq, inArray, isNull } from 'drizzle-orm';
import { memberships } from '../../../models/tables/accounts.js';
import { announcements } from '../../../models/tables/announcements.js';
import { listAudienceIds } from '../../announcements/audience.js';
import type { NotificationDefinition } from '../NotificationDefinition.js';

/** In code points. APNs and FCM limit a payload to 4 KB. */
const MAX_PUSH_BODY_LENGTH = 200;

function truncatePushBody(body: string): string {
  const codePoints = [...body];
  return codePoints.length > MAX_PUSH_BODY_LENGTH
    ? `${codePoints.slice(0, MAX_PUSH_BODY_LENGTH).join('')}…`
    : body;
}

interface AnnouncementBatch {
  announcementId: string;
  membershipIds: string[];
}

export const announcementPublished: NotificationDefinition<AnnouncementBatch> = {
  kind: 'announcements',
  getEventKey: ({ announcementId }) => announcementId,
  async createDrafts(db, { announcementId, membershipIds }, channel) {
    const [announcement] = await db
      .select()
      .from(announcements)
      .where(and(eq(announcements.id, announcementId), isNull(announcements.withdrawnAt)));
    if (!announcement) {
      return [];
    }
    const { title, body } = announcement;
    const recipientIds = await listAudienceIds(
      db,
      announcementId,
      inArray(memberships.id, membershipIds),
    );
    return recipientIds.map((membershipId) => ({
      membershipId,
      title,
      body: channel === 'push' ? truncatePushBody(body) : body,
      target: { type: 'announcement', announcementId },
    }));
  },
};
