import { splitIntoBatches } from '../../models/batches.js';
import type { Context } from '../context.js';
import type { JobPayloads } from '../jobs/enqueueJob.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { listAudienceIds } from './audience.js';

/** Recipients per delivery job, so that a large centre holds no long transaction. */
const BATCH_SIZE = 100;

export async function fanOutAnnouncement(
  context: Context,
  { announcementId, shouldNotify }: JobPayloads['fan_out_announcement'],
): Promise<void> {
  const audienceIds = await listAudienceIds(context.db, announcementId);
  context.realtime.emitToMemberships(audienceIds, 'data:changed', { resource: 'announcements' });
  if (!shouldNotify) {
    return;
  }
  await context.db.transaction(async (tx) => {
    for (const membershipIds of splitIntoBatches(audienceIds, BATCH_SIZE)) {
      await enqueueNotification(context, tx, 'announcement_published', {
        announcementId,
        membershipIds,
      });
    }
  });
}
