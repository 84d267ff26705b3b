import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildMembership, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { formatEmail } from '../../utils/lineBreaks';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';

function buildProfile(overrides: Partial<Schema<'User'>> = {}): Schema<'Profile'> {
  return { user: { ...user, ...overrides }, memberships: [buildMembership()] };
}

async function renderDetailsScreen(userOverrides: Partial<Schema<'User'>> = {}) {
  const services = createTestServices();
  services.session.setProfile(buildProfile(userOverrides));
  await renderScreen(PersonalDetailsScreen, { services });
  return services;
}

it('stores the saved details in the profile', async () => {
  const { api, sessionStore } = await renderDetailsScreen();
  api.handle('PUT /v1/profile/details', ({ body }) => buildProfile(body));

  await fillFields({ 'Last name': 'Okafor' });
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Details saved');
  expect(sessionStore.getState().profile?.user.lastName).toBe('Okafor');
});

it('marks a phone number with fewer than 7 digits', async () => {
  await renderDetailsScreen();

  await fillFields({ Phone: '(12) 34-56' });
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/7 to 15 digits/)).toBeOnTheScreen();
});

it('resends the link to an unconfirmed email', async () => {
  const { api } = await renderDetailsScreen({ isEmailConfirmed: false });
  api.respondTo('POST /v1/profile/confirmation-email', undefined);

  await userEvent.press(screen.getByRole('button', { name: 'Resend link' }));

  expect(
    await screen.findByText(`Link sent to ${formatEmail('anna@example.com')}`),
  ).toBeOnTheScreen();
});

it('clears the pending email when the change is cancelled', async () => {
  const { api, sessionStore } = await renderDetailsScreen({ pendingEmail: 'new@example.com' });
  api.respondTo('DELETE /v1/profile/pending-email', buildProfile());

  await userEvent.press(screen.getByRole('button', { name: 'Cancel change' }));

  await waitFor(() => expect(sessionStore.getState().profile?.user.pendingEmail).toBeNull());
});
