import { screen } from '@testing-library/react-native';
import { buildCredit } from '../../../test/fixtures/absences';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { CreditsNotice } from './CreditsNotice';

it('counts available credits only', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/credits', [
    buildCredit({ id: 'credit-used', status: 'used' }),
    buildCredit(),
  ]);

  await renderScreen(CreditsNotice, { services });

  expect(await screen.findByText('1 make-up credit')).toBeOnTheScreen();
});

it('requests no credits for a relative', async () => {
  const services = createTestServices({ role: 'relative' });

  await renderScreen(CreditsNotice, { services });

  expect(services.api.getInputs('GET /v1/credits')).toEqual([]);
});
