import { act, screen } from '@testing-library/react-native';
import { activeRelative, expiredRelative } from '../../../test/fixtures/relatives';
import { leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { RelativesScreen } from './RelativesScreen';

it("shows each relative's status and shared students", async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', [mia, leo]);
  services.api.respondTo('GET /v1/relatives', [activeRelative, expiredRelative]);

  await renderScreen(RelativesScreen, { services });

  expect(await screen.findByText('Active · Mia')).toBeOnTheScreen();
  expect(screen.getByText('Expired · Mia')).toBeOnTheScreen();
});

it('disables inviting while offline', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/relatives', []);
  await renderScreen(RelativesScreen, { services });
  const inviteButton = await screen.findByRole('button', { name: 'Invite a relative' });

  await act(async () => services.network.setConnected(false));

  expect(inviteButton).toBeDisabled();
});
