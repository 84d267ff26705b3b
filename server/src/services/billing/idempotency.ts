import { and, eq } from 'drizzle-orm';
import { AppError } from '../../models/AppError.js';
import type { Transaction } from '../../models/database.js';
import { hashJson } from '../../models/hashJson.js';
import { idempotencyKeys } from '../../models/tables/billing.js';

/**
 * Runs `createResult` for the first request with this key, and returns the id that it produced to
 * every repeat. Needs the account lock. A refused request rolls back and leaves its key unused.
 */
export async function runIdempotently(
  tx: Transaction,
  accountId: string,
  request: { idempotencyKey: string },
  createResult: () => Promise<string>,
): Promise<string> {
  const key = request.idempotencyKey;
  const requestHash = hashJson(request);
  const [earlier] = await tx
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.accountId, accountId), eq(idempotencyKeys.key, key)));

  if (!earlier) {
    const resultId = await createResult();
    await tx.insert(idempotencyKeys).values({ accountId, key, requestHash, resultId });
    return resultId;
  }
  if (earlier.requestHash !== requestHash) {
    throw new AppError(
      'idempotency_key_reused',
      `idempotencyKey ${key} was used for another request`,
    );
  }
  return earlier.resultId;
}
