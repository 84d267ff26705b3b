import { expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { deleteAccount } from '../fixtures/deletion.js';
import { startGatewayServer } from '../support/startGatewayServer.js';

const { server } = await startGatewayServer();

async function listRows(query: string, accountId: string) {
  return (await server.context.pool.query(query, [accountId])).rows;
}

it('deletes the saved card when the account is erased', async () => {
  const { family, saveCard } = await createBookingScenario(server);
  const listCards = () =>
    listRows('select * from saved_cards where account_id = $1', family.accountId);
  await saveCard();
  expect(await listCards()).toHaveLength(1);

  await deleteAccount(server, family);

  expect(await listCards()).toEqual([]);
});

it("clears a payment's card details when the account is erased", async () => {
  const { family, bookByCard, completeCheckout } = await createBookingScenario(server);
  const { card } = await completeCheckout((await bookByCard()).payment);
  expect(card).not.toBeNull();

  await deleteAccount(server, family);

  expect(
    await listRows(
      'select card_reference, card_brand, card_last_four from payments where account_id = $1',
      family.accountId,
    ),
  ).toEqual([{ card_reference: null, card_brand: null, card_last_four: null }]);
});
