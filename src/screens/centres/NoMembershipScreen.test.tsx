import { screen, waitFor } from '@testing-library/react-native';
import { buildOutboxEntry } from '../../../test/fixtures/messages';
import { buildMembership, otherCentre, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { NoMembershipScreen } from './NoMembershipScreen';

const otherMembership = buildMembership({ id: 'membership-other', centre: otherCentre });

function createServices(memberships: Schema<'Membership'>[]) {
  const services = createTestServices({ role: 'relative' });
  services.session.setProfile({ user, memberships });
  return services;
}

it('signs a user with no membership out after deleting their login', async () => {
  const services = createServices([]);
  services.api.respondTo('DELETE /v1/profile', undefined);
  await renderScreen(NoMembershipScreen, { services });

  await pressButton('Delete my login');
  await pressButton('Yes, delete it');

  await waitFor(() => expect(services.sessionStore.getState().profile).toBeNull());
});

it('offers no deletion to a user who has another membership', async () => {
  await renderScreen(NoMembershipScreen, { services: createServices([otherMembership]) });

  expect(screen.queryByRole('button', { name: 'Delete my login' })).toBeNull();
});

it("keeps another membership's unsent message until signing out is confirmed", async () => {
  const services = createServices([otherMembership]);
  const entries = [buildOutboxEntry({ membershipId: otherMembership.id })];
  services.outboxStore.setState({ entries });
  await renderScreen(NoMembershipScreen, { services });

  await pressButton(/Sign out/);

  expect(services.outboxStore.getState().entries).toEqual(entries);
});
