import { screen } from '@testing-library/react-native';
import { buildAward } from '../../../test/fixtures/progress';
import { leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AwardsScreen } from './AwardsScreen';

async function renderAwards() {
  const services = createTestServices();
  services.api.respondTo('GET /v1/awards', [
    buildAward({ id: 'award-leo', student: leo }),
    buildAward({ awardedAt: '2026-12-15T17:00:00Z', seen: true }),
  ]);
  await renderScreen(AwardsScreen, { services, params: { studentId: mia.id } });
}

it("counts only the chosen student's awards", async () => {
  await renderAwards();

  expect(await screen.findByLabelText('Effort: 1')).toBeOnTheScreen();
});

it('shows the year of an award from an earlier year', async () => {
  await renderAwards();

  expect(
    await screen.findByRole('button', { name: 'Effort award, 15 Dec 2026' }),
  ).toBeOnTheScreen();
});
