import { screen, userEvent } from '@testing-library/react-native';
import { buildSessionDetail } from '../../../test/fixtures/absences';
import { buildHome } from '../../../test/fixtures/schedule';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { SessionDetailScreen } from '../absences/SessionDetailScreen';
import { HomeScreen } from '../home/HomeScreen';

const enrolmentId = 'enrolment-old';
const EXPECTED_NAVIGATION = [{ name: 'MoveClass', params: { enrolmentId } }];

async function renderSessionDetail(movableEnrolmentId: string | null) {
  const services = createTestServices();
  services.api.respondTo(
    'GET /v1/attendances/{attendanceId}',
    buildSessionDetail({ movableEnrolmentId }),
  );
  const params = { attendanceId: 'attendance-1' };
  const result = await renderScreen(SessionDetailScreen, { services, params });
  await screen.findByText('Swimming · Stage 3');
  return result;
}

it('opens the move from the level-up offer on Home', async () => {
  const services = createTestServices();
  const moveOffers = [{ enrolmentId, firstName: 'Mia', levelName: 'Stage 4' }];
  services.api.respondTo('GET /v1/home', buildHome({ moveOffers }));
  const { onNavigate } = await renderScreen(HomeScreen, { services });

  await userEvent.press(await screen.findByRole('button', { name: /Mia is ready for Stage 4/ }));

  expect(onNavigate.mock.lastCall).toMatchObject(EXPECTED_NAVIGATION);
});

it('opens the move from Session detail', async () => {
  const { onNavigate } = await renderSessionDetail(enrolmentId);

  await userEvent.press(screen.getByRole('button', { name: 'Move class' }));

  expect(onNavigate.mock.lastCall).toMatchObject(EXPECTED_NAVIGATION);
});

it('offers no move in Session detail without a movable enrolment', async () => {
  await renderSessionDetail(null);

  expect(screen.queryByRole('button', { name: 'Move class' })).not.toBeOnTheScreen();
});
