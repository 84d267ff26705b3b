import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { createNotFoundError } from '../../models/AppError.js';
import { getOnlyRow } from '../../models/database.js';
import type { CardSetup } from '../../models/schemas/billing.js';
import { cardSetups } from '../../models/tables/cards.js';
import { hasCheckoutTimedOut } from '../../rules/paymentDeadlines.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import {
  assertGatewayConfigured,
  callGateway,
  createGatewayUnavailableError,
  describeHostedPage,
  getOpenCheckoutUrl,
  getTransferStatus,
} from '../payments/gatewayAccess.js';
import { saveCard } from './savedCards.js';

/** No money moves, so nothing is stored until the gateway has answered. */
export async function startCardSetup(context: Context, member: MemberActor): Promise<CardSetup> {
  assertGatewayConfigured(context);
  const id = randomUUID();
  const result = await callGateway(context, (gateway) =>
    gateway.createCardSetup(id, describeHostedPage(context, member.centre)),
  );
  if (!result) {
    throw createGatewayUnavailableError();
  }
  return getOnlyRow(
    await context.db
      .insert(cardSetups)
      .values({
        id,
        accountId: member.accountId,
        status: 'pending',
        checkoutUrl: getOpenCheckoutUrl(result),
        createdAt: context.clock.now(),
      })
      .returning(),
  );
}

/** Asks the gateway about a pending set-up, and saves the card when it has succeeded. */
export async function verifyCardSetup(context: Context, setupId: string): Promise<void> {
  const isPending = and(eq(cardSetups.id, setupId), eq(cardSetups.status, 'pending'));
  const [setup] = await context.db.select().from(cardSetups).where(isPending);
  if (!setup) {
    return;
  }
  const result = await callGateway(context, (gateway) =>
    hasCheckoutTimedOut(setup.createdAt, context.clock.now())
      ? gateway.cancelCardSetup(setupId)
      : gateway.getCardSetup(setupId),
  );
  if (!result) {
    return;
  }
  await context.db.transaction(async (tx) => {
    await lockAccount(tx, setup.accountId);
    const [updated] = await tx
      .update(cardSetups)
      .set({ status: getTransferStatus(result), checkoutUrl: getOpenCheckoutUrl(result) })
      .where(isPending)
      .returning();
    if (updated?.status === 'succeeded' && result.card) {
      await saveCard(tx, setup.accountId, result.card);
    }
  });
}

export async function getCardSetup(
  context: Context,
  member: MemberActor,
  setupId: string,
): Promise<CardSetup> {
  const isOwned = and(eq(cardSetups.id, setupId), eq(cardSetups.accountId, member.accountId));
  if ((await context.db.$count(cardSetups, isOwned)) === 0) {
    throw createNotFoundError('Card set-up', setupId);
  }
  await verifyCardSetup(context, setupId);
  return getOnlyRow(await context.db.select().from(cardSetups).where(isOwned));
}
