import type { Message, NewReply } from '../../models/schemas/messages.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { appendMessage } from './appendMessage.js';
import { normalizeImage } from './normalizeImage.js';
import { assertCentreThread, emitToHolder } from './threadAccess.js';
import { toMessage } from './toMessage.js';

export async function sendReply(
  context: Context,
  staff: StaffActor,
  input: NewReply & { accountId: string },
  upload?: Buffer,
): Promise<Message> {
  await assertCentreThread(context.db, staff, input.accountId);
  const image = upload && (await normalizeImage(upload));
  const { row, isNew } = await context.db.transaction(async (tx) => {
    const result = await appendMessage(context, tx, {
      ...input,
      senderType: 'staff',
      senderId: staff.staffKeyId,
      image,
    });
    if (result.isNew) {
      await enqueueNotification(context, tx, 'staff_reply', { messageId: result.row.id });
    }
    return result;
  });

  if (isNew) {
    await emitToHolder(context, input.accountId, 'message:new', toMessage(row, 'member'));
  }
  return toMessage(row, 'staff');
}
