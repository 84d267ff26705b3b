import { and, eq, isNull, lte } from 'drizzle-orm';
import type { SenderType } from '../../models/schemas/messages.js';
import { messages } from '../../models/tables/messages.js';
import type { MemberActor, StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { assertCentreThread, emitToHolder } from './threadAccess.js';

async function markReadUpTo(
  context: Context,
  accountId: string,
  senderType: SenderType,
  sequence: number,
): Promise<void> {
  const readAt = context.clock.now();
  const rows = await context.db
    .update(messages)
    .set({ readAt })
    .where(
      and(
        eq(messages.accountId, accountId),
        eq(messages.senderType, senderType),
        lte(messages.sequence, sequence),
        isNull(messages.readAt),
      ),
    )
    .returning({ sequence: messages.sequence });

  if (rows.length > 0) {
    await emitToHolder(context, accountId, 'message:read', {
      senderType,
      sequence: rows.reduce((newest, row) => Math.max(newest, row.sequence), 0),
      readAt: readAt.toISOString(),
    });
  }
}

export function markRepliesRead(context: Context, holder: MemberActor, sequence: number) {
  return markReadUpTo(context, holder.accountId, 'staff', sequence);
}

export async function markThreadRead(
  context: Context,
  staff: StaffActor,
  accountId: string,
  sequence: number,
): Promise<void> {
  await assertCentreThread(context.db, staff, accountId);
  await markReadUpTo(context, accountId, 'member', sequence);
}
