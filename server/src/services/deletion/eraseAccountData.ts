import { eq } from 'drizzle-orm';
import type { Transaction } from '../../models/database.js';
import { accounts, memberships } from '../../models/tables/accounts.js';
import { idempotencyKeys, payments } from '../../models/tables/billing.js';
import { importedValues } from '../../models/tables/imports.js';
import { messages } from '../../models/tables/messages.js';
import { students } from '../../models/tables/students.js';
import { deleteSavedCard } from '../cards/savedCards.js';
import { revokeMemberships } from '../invitations/invitationLifecycle.js';

/**
 * Leaves the account row, so that an import cannot restore it, and its invoices and payments.
 * The caller holds the account lock. Returns the ids of the revoked memberships.
 */
export async function eraseAccountData(
  tx: Transaction,
  accountId: string,
  now: Date,
): Promise<string[]> {
  const accountMemberships = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.accountId, accountId));
  const membershipIds = accountMemberships.map(({ id }) => id);
  await revokeMemberships(tx, membershipIds);
  await tx.delete(students).where(eq(students.accountId, accountId));
  await tx.delete(messages).where(eq(messages.accountId, accountId));
  await tx.delete(importedValues).where(eq(importedValues.accountId, accountId));
  await deleteSavedCard(tx, accountId);
  // A hash can cover a student's details. The keys stay, so that a repeated refund is refused.
  await tx
    .update(idempotencyKeys)
    .set({ requestHash: '' })
    .where(eq(idempotencyKeys.accountId, accountId));
  await tx
    .update(payments)
    .set({ cardReference: null, cardBrand: null, cardLastFour: null })
    .where(eq(payments.accountId, accountId));
  await tx
    .update(accounts)
    .set({ holderUserId: null, erasedAt: now })
    .where(eq(accounts.id, accountId));
  return membershipIds;
}
