import { screen, userEvent } from '@testing-library/react-native';
import { centre } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { ConnectScreen } from './ConnectScreen';

it('lists the centres that match the search text', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/centres', [centre]);
  await renderScreen(ConnectScreen, { services });

  await userEvent.type(screen.getByLabelText('Centre name'), 'ri');

  expect(await screen.findByText('Riverside Leisure Centre')).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/centres', 'unreachable');
  await renderScreen(ConnectScreen, { services });

  await userEvent.type(screen.getByLabelText('Centre name'), 'ri');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
