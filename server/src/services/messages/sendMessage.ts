import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../models/database.js';
import type { Message, NewMessage } from '../../models/schemas/messages.js';
import { users } from '../../models/tables/users.js';
import type { MemberActor } from '../actors.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import type { Context } from '../context.js';
import { appendMessage } from './appendMessage.js';
import { normalizeImage } from './normalizeImage.js';
import { emitToHolder } from './threadAccess.js';
import { toMessage } from './toMessage.js';

async function getFullName({ db }: Context, userId: string): Promise<string> {
  const { firstName, lastName } = getOnlyRow(
    await db
      .select({ firstName: users.firstName, lastName: users.lastName })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return `${firstName} ${lastName}`;
}

export async function sendMessage(
  context: Context,
  { accountId, userId }: MemberActor,
  input: NewMessage,
  upload?: Buffer,
): Promise<Message> {
  await consumeRateLimit(context, upload ? 'imageMessage' : 'message', accountId);
  const image = upload && (await normalizeImage(upload));
  const senderName = await getFullName(context, userId);
  const { row, isNew } = await context.db.transaction((tx) =>
    appendMessage(context, tx, {
      ...input,
      accountId,
      senderType: 'member',
      senderId: userId,
      senderName,
      image,
    }),
  );

  const message = toMessage(row, 'member');
  if (isNew) {
    await emitToHolder(context, accountId, 'message:new', message);
  }
  return message;
}
