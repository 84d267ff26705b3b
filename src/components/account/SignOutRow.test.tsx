import { fireEvent, screen } from '@testing-library/react-native';
import { buildOutboxEntry } from '../../../test/fixtures/messages';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { SignOutRow } from './SignOutRow';

async function openConfirmationWithUnsentMessage() {
  const services = createTestServices();
  services.outboxStore.setState({ entries: [buildOutboxEntry()] });
  await renderScreen(SignOutRow, { services });
  fireEvent.press(screen.getByRole('button', { name: /Sign out/ }));
  await screen.findByText('Sign out of Lapwing?');
  return services;
}

it('warns that an unsent message will be deleted', async () => {
  await openConfirmationWithUnsentMessage();

  expect(screen.getByText(/1 message that hasn’t been sent/)).toBeOnTheScreen();
});

it('signs out once the member confirms', async () => {
  const { sessionStore } = await openConfirmationWithUnsentMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out anyway' }));

  expect(sessionStore.getState()).toMatchObject({ profile: null, signOutReason: 'voluntary' });
});
