import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import type { Transaction } from '../../models/database.js';
import type { NotificationChannel } from '../../models/schemas/notifications.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { POLICY_BY_KIND } from './notificationKinds.js';
import {
  notificationDefinitions,
  type NotificationName,
  type NotificationPayload,
} from './notificationList.js';

export interface NotificationJob<Name extends NotificationName = NotificationName> {
  name: Name;
  payload: NotificationPayload<Name>;
  channel: NotificationChannel;
  eventKey: string;
}

/**
 * Call it once per event, in the transaction that causes the event. A job then finds the
 * recipients, writes the text and applies each recipient's settings. It takes no locks.
 *
 * @example await enqueueNotification(context, tx, 'session_cancelled', { sessionId });
 */
export async function enqueueNotification<Name extends NotificationName>(
  { clock }: Pick<Context, 'clock'>,
  tx: Transaction,
  name: Name,
  payload: NotificationPayload<Name>,
): Promise<void> {
  const definition = notificationDefinitions[name];
  const eventKey = `${name}:${definition.getEventKey?.(payload) ?? randomUUID()}`;
  for (const channel of POLICY_BY_KIND[definition.kind].channels) {
    const delayMinutes = channel === 'email' ? definition.emailDelayMinutes : undefined;
    const runAt = delayMinutes ? addMinutes(clock.now(), delayMinutes) : undefined;
    await enqueueJob(tx, 'deliver_notification', { name, payload, channel, eventKey }, { runAt });
  }
}
