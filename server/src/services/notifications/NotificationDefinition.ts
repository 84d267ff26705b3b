import type { Database } from '../../models/database.js';
import type {
  NotificationChannel,
  NotificationKind,
  NotificationTarget,
} from '../../models/schemas/notifications.js';
import type { ChangedResource } from '../../models/schemas/socketEvents.js';

/** One notification for one membership. `title` is also the email's subject. */
export interface NotificationDraft {
  membershipId: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationDefinition<Payload> {
  /** The member's setting that switches it off. */
  kind: NotificationKind;
  /** What the recipients' open apps reload, whatever their settings. */
  changedResource?: ChangedResource;
  emailDelayMinutes?: number;
  /** Events with equal keys notify once. Without it, every enqueued event notifies. */
  getEventKey?(payload: Payload): string;
  /** Runs at delivery time, and returns no drafts when the event no longer applies. */
  createDrafts(
    db: Database,
    payload: Payload,
    channel: NotificationChannel,
  ): Promise<NotificationDraft[]>;
}
