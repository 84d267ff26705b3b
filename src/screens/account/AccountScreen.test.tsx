import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { buildCredit } from '../../../test/fixtures/absences';
import { buildBillingOverview, overdueBalance } from '../../../test/fixtures/billing';
import { buildMembership, otherCentre, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AccountScreen } from './AccountScreen';

it('shows the saved card on the Billing row', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/billing', buildBillingOverview());

  await renderScreen(AccountScreen, { services });

  expect(await screen.findByText('Visa ···· 4242')).toBeOnTheScreen();
});

it('opens the credits from their row when the holder has none', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/credits', []);
  const { onNavigate } = await renderScreen(AccountScreen, { services });

  await userEvent.press(screen.getByRole('button', { name: /Make-up credits/ }));

  expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'Credits' }]);
});

it('counts only available credits on their row', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/credits', [
    buildCredit(),
    buildCredit({ id: 'credit-2', status: 'expired' }),
  ]);

  await renderScreen(AccountScreen, { services });

  const row = screen.getByRole('button', { name: /Make-up credits/ });
  expect(await within(row).findByText('1')).toBeOnTheScreen();
});

it('offers "Leave this family" to a relative who has another membership', async () => {
  const services = createTestServices({ role: 'relative' });
  const otherMembership = buildMembership({ id: 'membership-other', centre: otherCentre });
  services.session.setProfile({
    user,
    memberships: [buildMembership({ role: 'relative' }), otherMembership],
  });

  await renderScreen(AccountScreen, { services });

  expect(screen.getByRole('button', { name: /Leave this family/ })).toBeOnTheScreen();
});

it('leads from the overdue banner to paying', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/billing', buildBillingOverview(overdueBalance));
  const { onNavigate } = await renderScreen(AccountScreen, { services });

  await userEvent.press(await screen.findByRole('button', { name: 'Pay now' }));

  expect(onNavigate.mock.lastCall).toMatchObject([{ name: 'PayInvoices' }]);
});

it('marks an unconfirmed email address', async () => {
  const services = createTestServices();
  services.sessionStore.setState(({ profile }) => ({
    profile: profile && { ...profile, user: { ...profile.user, isEmailConfirmed: false } },
  }));

  await renderScreen(AccountScreen, { services });

  expect(screen.getByText('Email not confirmed')).toBeOnTheScreen();
});

it('shows a relative no student, relative, credit or billing row', async () => {
  await renderScreen(AccountScreen, { services: createTestServices({ role: 'relative' }) });

  expect(
    screen.queryByRole('button', { name: /Students|Relatives|Make-up credits|Billing/ }),
  ).not.toBeOnTheScreen();
});

it('disables crash reporting when its switch is turned off', async () => {
  const services = createTestServices();
  await renderScreen(AccountScreen, { services });

  fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false);

  expect(services.preferencesStore.getState().isCrashReportingEnabled).toBe(false);
});

it('reminds a holder of a pending deletion request', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/deletion-request', {
    erasesAt: '2027-01-26T14:30:00Z',
    withdrawalDays: 14,
  });

  await renderScreen(AccountScreen, { services });

  expect(await screen.findByText('Your account will be deleted on 26 January')).toBeOnTheScreen();
});
