import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { accounts } from '../../models/tables/accounts.js';
import { messageImages, messages } from '../../models/tables/messages.js';
import type { MemberActor, StaffActor } from '../actors.js';
import type { Context } from '../context.js';

export async function getMessageImage(
  { db }: Context,
  actor: MemberActor | StaffActor,
  messageId: string,
) {
  const isReadable =
    'accountId' in actor
      ? eq(accounts.id, actor.accountId)
      : eq(accounts.centreId, actor.centre.id);
  const [image] = await db
    .select({ content: messageImages.content })
    .from(messageImages)
    .innerJoin(messages, eq(messages.id, messageImages.messageId))
    .innerJoin(accounts, eq(accounts.id, messages.accountId))
    .where(and(eq(messageImages.messageId, messageId), isReadable));
  if (!image) {
    throw createNotFoundError('Image of message', messageId);
  }
  return image;
}
