import { getOnlyRow } from '../../models/database.js';
import { staffKeys } from '../../models/tables/centres.js';
import { generateSecretToken } from '../auth/secretTokens.js';
import type { DataContext } from '../context.js';

/** The returned `key` cannot be read again. */
export async function issueStaffKey({ db, clock }: DataContext, centreId: string, label: string) {
  const { token, tokenHash } = generateSecretToken();
  const { id } = getOnlyRow(
    await db
      .insert(staffKeys)
      .values({ centreId, label, keyHash: tokenHash, createdAt: clock.now() })
      .returning({ id: staffKeys.id }),
  );
  return { id, key: token };
}
