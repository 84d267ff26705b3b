import type { Schema } from '../../services/apiTypes';
import type { OutboxEntry } from '../../stores/outboxStore';

export type ThreadItem = Schema<'Message'> | OutboxEntry;

export function isDelivered(item: ThreadItem): item is Schema<'Message'> {
  return 'sequence' in item;
}

/** The name of the staff member who wrote `item`, or undefined for the member's own message. */
export function getStaffName(item: ThreadItem): string | undefined {
  return isDelivered(item) && item.senderType === 'staff' ? item.senderName : undefined;
}

/** An entry whose acknowledgement was lost is already in the thread, and shows once. */
export function listThreadItems(thread: Schema<'Message'>[], entries: OutboxEntry[]): ThreadItem[] {
  const deliveredClientIds = new Set(thread.map(({ clientId }) => clientId));
  return [...thread, ...entries.filter(({ clientId }) => !deliveredClientIds.has(clientId))];
}
