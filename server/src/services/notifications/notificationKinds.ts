import type { NotificationChannel, NotificationKind } from '../../models/schemas/notifications.js';

interface KindPolicy {
  channels: NotificationChannel[];
  /** Withheld from relatives, as both a setting and a notification. */
  isHolderOnly: boolean;
}

export const POLICY_BY_KIND: Record<NotificationKind, KindPolicy> = {
  messages: { channels: ['push', 'email'], isHolderOnly: true },
  announcements: { channels: ['push', 'email'], isHolderOnly: false },
  sessions: { channels: ['push', 'email'], isHolderOnly: false },
  waiting_lists: { channels: ['push', 'email'], isHolderOnly: true },
  makeups: { channels: ['push', 'email'], isHolderOnly: true },
  awards: { channels: ['push'], isHolderOnly: false },
  billing: { channels: ['push', 'email'], isHolderOnly: true },
};
