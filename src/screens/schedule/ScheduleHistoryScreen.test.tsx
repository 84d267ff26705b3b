import { screen } from '@testing-library/react-native';
import { buildScheduleEntry } from '../../../test/fixtures/schedule';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { ScheduleHistoryScreen } from './ScheduleHistoryScreen';

async function renderHistory(entries: Schema<'ScheduleEntry'>[]) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/schedule', entries);
  await renderScreen(ScheduleHistoryScreen, { services });
  return services;
}

it('requests the year that ends today', async () => {
  const { api } = await renderHistory([]);
  await screen.findByText('No past classes');

  expect(api.getInputs('GET /v1/schedule')).toEqual([
    { query: { from: '2026-01-12', to: '2027-01-12' } },
  ]);
});

it('lists the latest session first', async () => {
  await renderHistory([
    buildScheduleEntry({ attendanceId: 'older', startsAt: '2026-12-15T16:30Z', state: 'no_show' }),
    buildScheduleEntry({ attendanceId: 'newer', startsAt: '2027-01-05T16:30Z', state: 'attended' }),
  ]);

  const [firstLabel, secondLabel] = await screen.findAllByText(/Attended|Missed/);

  expect(firstLabel).toHaveTextContent('Attended');
  expect(secondLabel).toHaveTextContent('Missed');
});

it("omits today's session until it has ended", async () => {
  await renderHistory([buildScheduleEntry()]);

  expect(await screen.findByText('No past classes')).toBeOnTheScreen();
});
