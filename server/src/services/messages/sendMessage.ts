import type { Message, NewMessage } from '../../models/schemas/messages.js';
import type { MemberActor } from '../actors.js';
import { consumeRateLimit } from '../auth/rateLimits.js';
import { getUser } from '../auth/users.js';
import type { Context } from '../context.js';
import { appendMessage } from './appendMessage.js';
import { normalizeImage } from './normalizeImage.js';
import { emitToHolder } from './threadAccess.js';
import { toMessage } from './toMessage.js';

export async function sendMessage(
  context: Context,
  { accountId, userId }: MemberActor,
  input: NewMessage,
  upload?: Buffer,
): Promise<Message> {
  await consumeRateLimit(context, upload ? 'imageMessage' : 'message', accountId);
  const image = upload && (await normalizeImage(upload));
  const sender = await getUser(context.db, userId);
  const { row, isNew } = await context.db.transaction((tx) =>
    appendMessage(context, tx, {
      ...input,
      accountId,
      senderType: 'member',
      senderId: userId,
      senderName: `${sender.firstName} ${sender.lastName}`,
      image,
    }),
  );

  const message = toMessage(row, 'member');
  if (isNew) {
    await emitToHolder(context, accountId, 'message:new', message);
  }
  return message;
}
