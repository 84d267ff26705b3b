import { screen, userEvent } from '@testing-library/react-native';
import { buildMembership, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { SwitchCentreScreen } from './SwitchCentreScreen';

it('switches to a shared account at the same centre', async () => {
  const services = createTestServices();
  const sharedMembership = buildMembership({
    id: 'membership-shared',
    role: 'relative',
    holderName: 'Tom Reid',
  });
  services.session.setProfile({ user, memberships: [buildMembership(), sharedMembership] });
  await renderScreen(SwitchCentreScreen, { services });

  await userEvent.press(screen.getByRole('button', { name: /Shared by Tom Reid/ }));

  expect(services.sessionStore.getState().membershipId).toBe('membership-shared');
});
