import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAward } from '../../../test/fixtures/progress';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { AwardDetailScreen } from './AwardDetailScreen';

const MARK_SEEN = 'PUT /v1/awards/{awardId}/seen';
const NOTE_TEXT = '“Great kicking!”';
const params = { awardId: 'award-effort' };

async function renderAward(awards: Schema<'Award'>[], services = createTestServices()) {
  services.api.respondTo('GET /v1/awards', awards);
  services.api.respondTo(MARK_SEEN, undefined);
  await renderScreen(AwardDetailScreen, { services, params });
  return services;
}

it('marks an unseen award as seen', async () => {
  const { api } = await renderAward([buildAward()]);

  await waitFor(() => expect(api.getInputs(MARK_SEEN)).toEqual([{ path: params }]));
});

it('marks an award that was opened offline once the phone reconnects', async () => {
  const services = createTestServices();
  services.network.setConnected(false);
  await renderAward([buildAward()], services);
  await screen.findByText(NOTE_TEXT);
  expect(services.api.getInputs(MARK_SEEN)).toEqual([]);

  act(() => services.network.setConnected(true));

  await waitFor(() => expect(services.api.getInputs(MARK_SEEN)).toHaveLength(1));
});

it('plays one haptic for an unseen award', async () => {
  const { haptics } = await renderAward([buildAward()]);

  await waitFor(() => expect(haptics.playSuccess).toHaveBeenCalledTimes(1));
});

it('plays no haptic for an award that was seen before', async () => {
  const { haptics } = await renderAward([buildAward({ seen: true })]);

  await screen.findByText(NOTE_TEXT);

  expect(haptics.playSuccess).not.toHaveBeenCalled();
});

it('explains an award that is no longer available', async () => {
  await renderAward([]);

  expect(await screen.findByText('This award isn’t available')).toBeOnTheScreen();
});
