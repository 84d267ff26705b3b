import { screen, userEvent } from '@testing-library/react-native';
import { swimming } from '../../../test/fixtures/booking';
import { mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookProgramScreen } from './BookProgramScreen';

it('continues to the level check with the only program', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/programs', [swimming]);
  const { onNavigate } = await renderScreen(BookProgramScreen, {
    services,
    params: { student: mia },
  });
  await screen.findByText('Swimming');

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'BookLevel', params: { student: mia, program: swimming } }),
  );
});

it('offers Retry when the programs fail to load', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/programs', 'internal_error', 500);

  await renderScreen(BookProgramScreen, { services, params: { student: mia } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
