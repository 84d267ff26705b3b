import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAward } from '../../../test/fixtures/progress';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AwardDetailScreen } from './AwardDetailScreen';

const MARK_SEEN = 'PUT /v1/awards/{awardId}/seen';
const params = { awardId: 'award-effort' };

it('marks an unseen award as seen', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/awards', [buildAward()]);
  services.api.respondTo(MARK_SEEN, undefined);

  await renderScreen(AwardDetailScreen, { services, params });

  await waitFor(() => expect(services.api.getInputs(MARK_SEEN)).toEqual([{ path: params }]));
});

it('marks an award that was opened offline once the phone reconnects', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/awards', [buildAward()]);
  services.api.respondTo(MARK_SEEN, undefined);
  services.network.setConnected(false);
  await renderScreen(AwardDetailScreen, { services, params });
  await screen.findByText('“Great kicking!”');
  expect(services.api.getInputs(MARK_SEEN)).toEqual([]);

  act(() => services.network.setConnected(true));

  await waitFor(() => expect(services.api.getInputs(MARK_SEEN)).toHaveLength(1));
});

it('explains an award that is no longer available', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/awards', []);

  await renderScreen(AwardDetailScreen, { services, params });

  expect(await screen.findByText('This award isn’t available')).toBeOnTheScreen();
});
