import { eq } from 'drizzle-orm';
import type { GatewayCard } from '../../integrations/paymentGateway.js';
import { type Database, getOnlyRow, type Transaction } from '../../models/database.js';
import type { Checkout } from '../../models/schemas/billing.js';
import { accounts } from '../../models/tables/accounts.js';
import { savedCards } from '../../models/tables/cards.js';
import { getLocalDate } from '../../rules/calendar.js';
import { isCardExpired } from '../../rules/paymentDeadlines.js';
import type { MemberActor } from '../actors.js';
import { lockAccount } from '../capacity/locks.js';
import type { Context } from '../context.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

export async function findSavedCard(db: Database, { accountId, centre }: MemberActor, now: Date) {
  const [card] = await db.select().from(savedCards).where(eq(savedCards.accountId, accountId));
  return card
    ? { ...card, isExpired: isCardExpired(card, getLocalDate(now, centre.timezone)) }
    : null;
}

/** How the member's next payment would be taken. */
export async function getCheckout(context: Context, member: MemberActor): Promise<Checkout> {
  if (!context.paymentGateway) {
    return { method: 'reception', card: null };
  }
  const card = await findSavedCard(context.db, member, context.clock.now());
  return { method: card && !card.isExpired ? 'saved_card' : 'hosted_page', card };
}

/** Deletes the card here and, through a job, at the gateway. Needs the account lock. */
export async function deleteSavedCard(tx: Transaction, accountId: string): Promise<void> {
  const [card] = await tx.delete(savedCards).where(eq(savedCards.accountId, accountId)).returning();
  if (card) {
    await enqueueJob(tx, 'delete_gateway_card', { cardReference: card.reference });
  }
}

/** Replaces the saved card, if the payer agreed to save `card`. Needs the account lock. */
export async function saveCard(
  tx: Transaction,
  accountId: string,
  { reference, ...details }: GatewayCard,
): Promise<void> {
  if (!reference) {
    return;
  }
  const { erasedAt } = getOnlyRow(
    await tx.select().from(accounts).where(eq(accounts.id, accountId)),
  );
  if (erasedAt) {
    await enqueueJob(tx, 'delete_gateway_card', { cardReference: reference });
    return;
  }
  await deleteSavedCard(tx, accountId);
  await tx.insert(savedCards).values({ accountId, reference, ...details });
}

export function removeSavedCard({ db }: Context, { accountId }: MemberActor): Promise<void> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    await deleteSavedCard(tx, accountId);
  });
}

/** Throws when the gateway does not answer, so that the job is retried. */
export async function deleteGatewayCard(context: Context, cardReference: string): Promise<void> {
  await context.paymentGateway?.deleteCard(cardReference);
}
