import { screen, userEvent } from '@testing-library/react-native';
import { buildCredit } from '../../../test/fixtures/absences';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { getPalette } from '../../theme/colors';
import { CreditsScreen } from './CreditsScreen';

const expiredCredit = buildCredit({ status: 'expired', expiresOn: '2027-01-03' });

function renderCredits(credits: Schema<'Credit'>[]) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/credits', credits);
  return renderScreen(CreditsScreen, { services });
}

it('opens make-up booking for an available credit', async () => {
  const { onNavigate } = await renderCredits([buildCredit()]);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Book make-up for Mia, Swimming' }),
  );

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'BookMakeup', params: { creditId: 'credit-1' } }),
  );
});

it('greys out an expired credit', async () => {
  await renderCredits([expiredCredit]);

  expect(await screen.findByText('Swimming · Stage 3')).toHaveStyle({
    color: getPalette('light').textMuted,
  });
});

it('offers no booking for an expired credit', async () => {
  await renderCredits([expiredCredit]);
  await screen.findByText('Swimming · Stage 3');

  expect(screen.queryByRole('button', { name: /Book make-up/ })).not.toBeOnTheScreen();
});

it('names the session that a used credit booked', async () => {
  const makeup = { attendanceId: 'attendance-2', startsAt: '2027-01-21T17:15:00.000Z' };

  await renderCredits([buildCredit({ status: 'used', makeup })]);

  expect(await screen.findByText('Used for Thu 21 Jan')).toBeOnTheScreen();
});

it.each([
  ['there are no credits', []],
  ['no credit is available', [expiredCredit]],
])("states the centre's cutoff when %s", async (_condition, credits) => {
  await renderCredits(credits);

  expect(await screen.findByText(/at least 24 hours before a lesson/)).toBeOnTheScreen();
});
