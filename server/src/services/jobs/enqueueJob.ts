import { sql } from 'drizzle-orm';
import type { Email } from '../../emails/renderEmail.js';
import type { Database } from '../../models/database.js';
import type { GatewayEvent } from '../../models/schemas/billing.js';
import type { NotificationJob } from '../notifications/enqueueNotification.js';
import type { PushJob } from '../notifications/sendPush.js';

/** The jobs that services enqueue, with their payloads. `jobs/jobList.ts` has their handlers. */
export interface JobPayloads {
  send_email: Email;
  send_requested_link: { purpose: 'reset_password' | 'delete_account'; email: string };
  erase_account: { accountId: string };
  verify_gateway_record: GatewayEvent;
  delete_gateway_card: { cardReference: string };
  fan_out_announcement: { announcementId: string; shouldNotify: boolean };
  check_spot_alerts: { pathwayIds: string[] };
  deliver_notification: NotificationJob;
  send_push: PushJob;
}

interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Pass the open transaction as `db`, so that the job exists only if its cause commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  { runAt, jobKey }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${jobKey ?? null}
  )`);
}
