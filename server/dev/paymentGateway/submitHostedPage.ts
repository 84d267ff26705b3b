import type { TestCardId } from './testCards.js';

/** Does what a payer does on the hosted page, for tests and seed data. */
export async function submitHostedPage(
  checkoutUrl: string | null | undefined,
  cardId: TestCardId = 'succeeds',
  { saveCard = false } = {},
): Promise<void> {
  if (!checkoutUrl) {
    throw new Error('checkoutUrl is missing: the checkout does not await the payer');
  }
  const response = await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ cardId, ...(saveCard && { saveCard: 'true' }) }),
    redirect: 'manual',
  });
  if (response.status !== 303) {
    throw new Error(`Expected status 303 from the hosted page, received ${response.status}`);
  }
}
