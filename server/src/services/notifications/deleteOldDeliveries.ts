import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import { notificationDeliveries } from '../../models/tables/notifications.js';
import type { Context } from '../context.js';

/** A record is needed only while its job can be retried, which ends within a week. */
const DELIVERY_RETENTION_DAYS = 30;

export async function deleteOldDeliveries({ db, clock }: Context): Promise<void> {
  await db
    .delete(notificationDeliveries)
    .where(lt(notificationDeliveries.createdAt, subDays(clock.now(), DELIVERY_RETENTION_DAYS)));
}
