import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { AppError, createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { accounts } from '../../models/tables/accounts.js';
import { messageImages, messages } from '../../models/tables/messages.js';
import type { Context } from '../context.js';
import type { NormalizedImage } from './normalizeImage.js';
import type { MessageRow } from './toMessage.js';

type MessageInput = Pick<
  MessageRow,
  'accountId' | 'clientId' | 'senderType' | 'senderId' | 'senderName' | 'body'
> & { image: NormalizedImage | undefined };

/** Serialises writers, which keeps the sequence gapless, and waits for a running erasure. */
async function lockThread(tx: Transaction, accountId: string): Promise<void> {
  const [account] = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, accountId), isNull(accounts.erasedAt)))
    .for('no key update');
  if (!account) {
    throw createNotFoundError('Account', accountId);
  }
}

async function findDuplicate(tx: Transaction, { accountId, clientId, senderType }: MessageInput) {
  const [duplicate] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.accountId, accountId), eq(messages.clientId, clientId)));
  if (duplicate && duplicate.senderType !== senderType) {
    throw new AppError('invalid_input', `clientId ${clientId} belongs to another sender's message`);
  }
  return duplicate;
}

/** Stores the message, or returns the stored one when its `clientId` has been seen before. */
export async function appendMessage({ clock }: Context, tx: Transaction, input: MessageInput) {
  await lockThread(tx, input.accountId);
  const duplicate = await findDuplicate(tx, input);
  if (duplicate) {
    return { row: duplicate, isNew: false };
  }

  const { image, ...fields } = input;
  const lastSequence = tx
    .select({ sequence: max(messages.sequence) })
    .from(messages)
    .where(eq(messages.accountId, input.accountId));
  const row = getOnlyRow(
    await tx
      .insert(messages)
      .values({
        ...fields,
        sequence: sql`coalesce(${lastSequence}, 0) + 1`,
        imageWidth: image?.width,
        imageHeight: image?.height,
        sentAt: clock.now(),
      })
      .returning(),
  );
  if (image) {
    await tx.insert(messageImages).values({ messageId: row.id, content: image.content });
  }
  return { row, isNew: true };
}
