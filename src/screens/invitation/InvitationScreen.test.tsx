import { screen, userEvent } from '@testing-library/react-native';
import { centre } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { InvitationScreen } from './InvitationScreen';

const params = { token: 'token-1' };

async function renderInvitation(acceptanceMethod: Schema<'InvitationPreview'>['acceptanceMethod']) {
  const services = createTestServices({ role: null });
  services.api.respondTo('POST /v1/invitations/preview', {
    role: 'relative',
    centre,
    holderFirstName: 'Anna',
    studentNames: ['Mia', 'Leo', 'Ava'],
    invitee: { email: 'joan@example.com', firstName: '', lastName: '', phone: '' },
    acceptanceMethod,
  });
  await renderScreen(InvitationScreen, { services, params });
  await screen.findByText('Anna has invited you');
  return services;
}

it('names every shared student', async () => {
  await renderInvitation('register');

  expect(screen.getByText(/for Mia, Leo and Ava$/)).toBeOnTheScreen();
});

it('shows the invited email as text that can wrap', async () => {
  await renderInvitation('register');

  expect(screen.getByText('joan@\u200Bexample.com')).toBeOnTheScreen();
});

it('offers the privacy notice before an invitee registers', async () => {
  const { linkOpener } = await renderInvitation('register');

  await userEvent.press(screen.getByRole('button', { name: 'Read the privacy notice' }));

  expect(linkOpener.openWebPage).toHaveBeenCalledWith('https://api.test/privacy');
});

it('accepts with only a password for an existing login', async () => {
  const { api } = await renderInvitation('sign_in');

  await userEvent.type(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in and accept' }));

  expect(api.getInputs('POST /v1/invitations/accept')).toEqual([
    { body: { token: 'token-1', password: 'secret' } },
  ]);
});

it.each([
  ['invitation_expired', 'This invitation has expired'],
  ['invitation_used', 'This invitation has been used'],
  ['invitation_revoked', 'This invitation was withdrawn'],
] as const)('explains why the link is unusable when the server answers %s', async (code, title) => {
  const services = createTestServices({ role: null });
  services.api.failWith('POST /v1/invitations/preview', code, 410);

  await renderScreen(InvitationScreen, { services, params });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
