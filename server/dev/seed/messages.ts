import { randomUUID } from 'node:crypto';
import { markRepliesRead } from '../../src/services/messages/markRead.js';
import { sendMessage } from '../../src/services/messages/sendMessage.js';
import type { Seeder } from './createSeeder.js';
import type { Member } from './members.js';

// A member's text messages and read marks travel over the socket, so these call its use cases.

/** Sends a message, which staff then read. */
export async function sendMemberMessage({ stack, staff }: Seeder, { actor }: Member, body: string) {
  const { sequence } = await sendMessage(stack.context, actor, { clientId: randomUUID(), body });
  await staff.post(`/threads/${actor.accountId}/read`, { sequence });
}

export function sendUnreadReply(
  { staff }: Seeder,
  holder: Member,
  senderName: string,
  body: string,
) {
  const reply = { clientId: randomUUID(), senderName, body };
  return staff.post<{ sequence: number }>(`/threads/${holder.actor.accountId}/messages`, reply);
}

export async function sendReadReply(
  seeder: Seeder,
  holder: Member,
  senderName: string,
  body: string,
) {
  const { sequence } = await sendUnreadReply(seeder, holder, senderName, body);
  await markRepliesRead(seeder.stack.context, holder.actor, sequence);
}
