import { AppError } from '../../models/AppError.js';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import { type PaymentRow, payments } from '../../models/tables/billing.js';
import { isSameAmount } from '../../rules/money.js';
import type { MemberActor } from '../actors.js';
import { findSavedCard } from '../cards/savedCards.js';

interface NewPayment extends Pick<PaymentRow, 'purpose' | 'description' | 'amount'> {
  forEnrolmentId?: string;
  useSavedCard?: boolean;
}

export function assertExpectedAmount(amount: string, expectedAmount: string): void {
  if (!isSameAmount(amount, expectedAmount)) {
    throw new AppError('price_changed', `expectedAmount is ${expectedAmount}, not ${amount}`);
  }
}

async function getChargeableCard(tx: Transaction, member: MemberActor, now: Date) {
  const card = await findSavedCard(tx, member, now);
  if (!card || card.isExpired) {
    throw new AppError(
      'saved_card_unavailable',
      'useSavedCard needs a saved card that has not expired',
    );
  }
  return card;
}

/** Commit this before calling the gateway, so that no charge can exist without its record. */
export async function insertPendingPayment(
  tx: Transaction,
  member: MemberActor,
  { useSavedCard, ...values }: NewPayment,
  now: Date,
): Promise<PaymentRow> {
  const card = useSavedCard ? await getChargeableCard(tx, member, now) : null;
  return getOnlyRow(
    await tx
      .insert(payments)
      .values({
        ...values,
        accountId: member.accountId,
        currency: member.centre.currency,
        status: 'pending',
        method: card ? 'saved_card' : 'hosted_page',
        cardReference: card?.reference,
        cardBrand: card?.brand,
        cardLastFour: card?.lastFour,
        createdAt: now,
      })
      .returning(),
  );
}
