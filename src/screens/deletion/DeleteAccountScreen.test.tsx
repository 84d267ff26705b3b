import { screen, waitFor } from '@testing-library/react-native';
import { buildMembership, otherCentre, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const notRequested = { erasesAt: null, withdrawalDays: 14 };
const requested = { erasesAt: '2027-01-26T14:30:00Z', withdrawalDays: 14 };

it('shows the erasure date after a holder confirms', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/deletion-request', notRequested);
  services.api.respondTo('POST /v1/deletion-request', requested);
  await renderScreen(DeleteAccountScreen, { services });

  await pressButton('Delete my account');
  await pressButton('Yes, delete it');

  expect(await screen.findByText('Your account will be deleted on 26 January')).toBeOnTheScreen();
});

it('lets a holder withdraw the request', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/deletion-request', requested);
  services.api.respondTo('DELETE /v1/deletion-request', notRequested);
  await renderScreen(DeleteAccountScreen, { services });

  await pressButton('Keep my account');

  expect(await screen.findByText('Before you go')).toBeOnTheScreen();
});

it('signs a relative out after deleting their login', async () => {
  const services = createTestServices({ role: 'relative' });
  services.api.respondTo('DELETE /v1/membership', undefined);
  await renderScreen(DeleteAccountScreen, { services });

  await pressButton('Delete my login');
  await pressButton('Yes, delete it');

  await waitFor(() => expect(services.sessionStore.getState().profile).toBeNull());
});

it('keeps a relative signed in when they leave one of two memberships', async () => {
  const services = createTestServices({ role: 'relative' });
  const otherMembership = buildMembership({ id: 'membership-other', centre: otherCentre });
  services.session.setProfile({
    user,
    memberships: [buildMembership({ role: 'relative' }), otherMembership],
  });
  services.api.respondTo('DELETE /v1/membership', undefined);
  await renderScreen(DeleteAccountScreen, { services });

  await pressButton('Leave this family');
  await pressButton('Yes, leave');

  await waitFor(() =>
    expect(services.sessionStore.getState().profile?.memberships).toEqual([otherMembership]),
  );
});
