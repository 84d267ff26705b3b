import { screen } from '@testing-library/react-native';
import { buildAssessment, swimming } from '../../../test/fixtures/booking';
import { mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { BookLevelScreen } from './BookLevelScreen';

async function renderLevelCheck(levelCheck: Schema<'LevelCheck'>) {
  const services = createTestServices();
  services.api.respondTo('POST /v1/level-checks', levelCheck);
  await renderScreen(BookLevelScreen, { services, params: { student: mia, program: swimming } });
}

it('names the level of a student who has one', async () => {
  await renderLevelCheck({
    level: { id: 'level-3', pathwayId: swimming.pathwayId, name: 'Stage 3' },
    assessment: null,
  });

  expect(await screen.findByText('Mia is at Stage 3')).toBeOnTheScreen();
});

it('stops at the assessment request when the student has no level', async () => {
  await renderLevelCheck({ level: null, assessment: buildAssessment() });

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
});

it('shows a scheduled assessment in the centre’s timezone', async () => {
  await renderLevelCheck({
    level: null,
    assessment: buildAssessment({ status: 'scheduled', scheduledAt: '2027-01-16T09:00:00Z' }),
  });

  expect(await screen.findByText('Sat 16 Jan, 09:00')).toBeOnTheScreen();
});

it('says in its heading that a scheduled assessment is arranged', async () => {
  await renderLevelCheck({
    level: null,
    assessment: buildAssessment({ status: 'scheduled', scheduledAt: '2027-01-16T09:00:00Z' }),
  });

  expect(
    await screen.findByRole('heading', { name: 'Mia’s assessment is arranged' }),
  ).toBeOnTheScreen();
});
