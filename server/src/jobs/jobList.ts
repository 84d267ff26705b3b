import { renderEmail } from '../emails/renderEmail.js';
import { fanOutAnnouncement } from '../services/announcements/fanOutAnnouncement.js';
import { deleteExpiredTokens } from '../services/auth/deleteExpiredTokens.js';
import { sendRequestedLink } from '../services/auth/requestedLinks.js';
import { sendOverdueNotices } from '../services/billing/sendOverdueNotices.js';
import { expireReservations } from '../services/booking/expireReservations.js';
import { deleteGatewayCard } from '../services/cards/savedCards.js';
import { reconcilePayments, verifyGatewayRecord } from '../services/payments/reconcilePayments.js';
import type { Context } from '../services/context.js';
import { sendExpiryReminders } from '../services/credits/sendExpiryReminders.js';
import { checkSpotAlerts } from '../services/credits/spotAlerts.js';
import { enqueueDueErasures, eraseAccount } from '../services/deletion/eraseDeletedAccounts.js';
import type { JobPayloads } from '../services/jobs/enqueueJob.js';
import { deleteOldDeliveries } from '../services/notifications/deleteOldDeliveries.js';
import { deliverNotification } from '../services/notifications/deliverNotification.js';
import { sendPush } from '../services/notifications/sendPush.js';
import { generateSessions } from '../services/timetable/generateSessions.js';
import { advanceWaitingLists } from '../services/waitingLists/advanceWaitingLists.js';

// A failed job is retried, so every handler must be safe to repeat.

type QueuedJobs = {
  [Name in keyof JobPayloads]: (context: Context, payload: JobPayloads[Name]) => Promise<void>;
};

export const queuedJobs: QueuedJobs = {
  send_email: ({ mailer }, email) => mailer.sendEmail(renderEmail(email)),
  send_requested_link: sendRequestedLink,
  erase_account: eraseAccount,
  verify_gateway_record: verifyGatewayRecord,
  delete_gateway_card: (context, { cardReference }) => deleteGatewayCard(context, cardReference),
  fan_out_announcement: fanOutAnnouncement,
  check_spot_alerts: checkSpotAlerts,
  deliver_notification: deliverNotification,
  send_push: sendPush,
};

interface PeriodicJob {
  /** Cron pattern, in UTC. */
  schedule: string;
  run: (context: Context) => Promise<void>;
}

export const periodicJobs: Record<string, PeriodicJob> = {
  generate_sessions: { schedule: '10 * * * *', run: generateSessions },
  erase_deleted_accounts: { schedule: '25 * * * *', run: enqueueDueErasures },
  delete_expired_tokens: { schedule: '17 * * * *', run: deleteExpiredTokens },
  delete_old_deliveries: { schedule: '40 3 * * *', run: deleteOldDeliveries },
  expire_reservations: { schedule: '* * * * *', run: expireReservations },
  advance_waiting_lists: { schedule: '* * * * *', run: advanceWaitingLists },
  check_all_spot_alerts: { schedule: '* * * * *', run: checkSpotAlerts },
  send_expiry_reminders: { schedule: '35 * * * *', run: sendExpiryReminders },
  send_overdue_notices: { schedule: '5 * * * *', run: sendOverdueNotices },
  reconcile_payments: { schedule: '* * * * *', run: reconcilePayments },
};
