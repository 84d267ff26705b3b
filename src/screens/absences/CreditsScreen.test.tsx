import { screen, userEvent } from '@testing-library/react-native';
import { buildCredit } from '../../../test/fixtures/absences';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { getPalette } from '../../theme/colors';
import { CreditsScreen } from './CreditsScreen';

function renderCredits(credits: Schema<'Credit'>[]) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/credits', credits);
  return renderScreen(CreditsScreen, { services });
}

it('opens make-up booking for an available credit', async () => {
  const { onNavigate } = await renderCredits([buildCredit()]);

  await userEvent.press(await screen.findByRole('button', { name: 'Book make-up' }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'BookMakeup', params: { creditId: 'credit-1' } }),
  );
});

it('greys out an expired credit and offers no booking', async () => {
  await renderCredits([buildCredit({ status: 'expired', expiresOn: '2027-01-03' })]);

  expect(await screen.findByText('Swimming · Stage 3')).toHaveStyle({
    color: getPalette('light').textMuted,
  });
  expect(screen.queryByRole('button', { name: 'Book make-up' })).not.toBeOnTheScreen();
});

it('names the session that a used credit booked', async () => {
  const makeup = { attendanceId: 'attendance-2', startsAt: '2027-01-21T17:15:00.000Z' };

  await renderCredits([buildCredit({ status: 'used', makeup })]);

  expect(await screen.findByText('Used for Thu 21 Jan')).toBeOnTheScreen();
});

it("states the centre's cutoff when there are no credits", async () => {
  await renderCredits([]);

  expect(await screen.findByText(/at least 24 hours before a lesson/)).toBeOnTheScreen();
});
