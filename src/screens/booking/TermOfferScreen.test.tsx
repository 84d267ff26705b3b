import { screen } from '@testing-library/react-native';
import { checkouts } from '../../../test/fixtures/billing';
import { buildBookingOption } from '../../../test/fixtures/booking';
import { mia } from '../../../test/fixtures/students';
import {
  buildPromptedHome,
  buildTermOffer,
  offeredEntry,
  renewal,
} from '../../../test/fixtures/waitingLists';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { TermOfferScreen } from './TermOfferScreen';

const OFFER_ENDPOINT = 'GET /v1/students/{studentId}/classes/{classId}/offer';
const params = { studentId: mia.id, classId: offeredEntry.classId };

async function renderOffer(
  offer = buildTermOffer(),
  home = buildPromptedHome({ waitingListEntries: [offeredEntry] }),
) {
  const services = createTestServices();
  services.api.respondTo(OFFER_ENDPOINT, offer);
  services.api.respondTo('GET /v1/home', home);
  await renderScreen(TermOfferScreen, { services, params });
  // This button appears once both the offer and Home have loaded.
  await screen.findByRole('button', { name: /Decline this spot|Not continuing/ });
  return services;
}

async function payForEndedOffer() {
  const { api } = await renderOffer();
  api.failWith('POST /v1/bookings', 'class_full', 409);
  api.respondTo(
    OFFER_ENDPOINT,
    buildTermOffer({ heldUntil: null, option: buildBookingOption({ availableSpotCount: 0 }) }),
  );
  await pressButton('Pay £150.00');
  await screen.findByText('This spot can’t be booked');
}

it('says until when the spot is held', async () => {
  await renderOffer();

  expect(screen.getByText('Held until Wed 14 Jan, 09:00')).toBeOnTheScreen();
});

it('books the class at the amount shown', async () => {
  const { api } = await renderOffer();

  await pressButton('Pay £150.00');

  expect(api.getInputs('POST /v1/bookings')).toMatchObject([
    { body: { ...params, expectedAmount: '150.00' } },
  ]);
});

it('shows the new amount when the price has changed', async () => {
  const { api } = await renderOffer();
  api.failWith('POST /v1/bookings', 'price_changed', 409);
  api.respondTo(
    OFFER_ENDPOINT,
    buildTermOffer({ option: buildBookingOption({ amount: '135.00' }) }),
  );

  await pressButton('Pay £150.00');

  expect(await screen.findByRole('button', { name: 'Pay £135.00' })).toBeOnTheScreen();
  expect(screen.getByText(/The amount has changed/)).toBeOnTheScreen();
});

it('stops asking for the saved card once the reloaded offer has none', async () => {
  const { api } = await renderOffer();
  api.failWith('POST /v1/bookings', 'saved_card_unavailable', 409);
  api.respondTo(OFFER_ENDPOINT, buildTermOffer({ checkout: checkouts.hostedPage }));
  await pressButton('Pay £150.00');
  await screen.findByText('Pay by card');

  await pressButton('Pay £150.00');

  expect(api.getInputs('POST /v1/bookings').at(-1)?.body.useSavedCard).toBe(false);
});

it('offers other classes once the spot has gone', async () => {
  await payForEndedOffer();

  expect(screen.getByRole('button', { name: 'See other classes' })).toBeOnTheScreen();
});

it('has no decline button once the offer has ended', async () => {
  await payForEndedOffer();

  expect(screen.queryByRole('button', { name: 'Decline this spot' })).not.toBeOnTheScreen();
});

it('mentions Move class when the student has a class to move from', async () => {
  await renderOffer(buildTermOffer({ canMoveInstead: true }));

  expect(screen.getByText(/choose Move class/)).toBeOnTheScreen();
});

it('does not mention Move class when the student has no class to move from', async () => {
  await renderOffer();

  expect(screen.queryByText(/choose Move class/)).not.toBeOnTheScreen();
});

it('declines the offer after a confirmation', async () => {
  const { api } = await renderOffer();

  await pressButton('Decline this spot');
  await pressButton('Yes, decline it');

  expect(api.getInputs('DELETE /v1/waiting-list-entries/{entryId}')).toEqual([
    { path: { entryId: offeredEntry.id } },
  ]);
});

it('names the class before it releases next term’s spot', async () => {
  await renderOffer(buildTermOffer(), buildPromptedHome({ renewals: [renewal] }));

  await pressButton('Not continuing in this class');

  expect(await screen.findByText(/on Mondays at 16:00 next term/)).toBeOnTheScreen();
});

it('releases next term’s spot after a confirmation', async () => {
  const { api } = await renderOffer(buildTermOffer(), buildPromptedHome({ renewals: [renewal] }));

  await pressButton('Not continuing in this class');
  await pressButton('Yes, after this term');

  expect(api.getInputs('POST /v1/declined-renewals')).toEqual([{ body: params }]);
});
