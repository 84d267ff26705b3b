import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { InviteRelativeScreen } from './InviteRelativeScreen';

async function renderWithTypedEmail() {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', [mia, leo]);
  await renderScreen(InviteRelativeScreen, { services });
  await userEvent.paste(await screen.findByLabelText('Their email'), 'joan@example.com');
  return services;
}

const pressSend = () => userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

it('shares only the students that stay ticked', async () => {
  const { api } = await renderWithTypedEmail();

  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));
  await pressSend();

  expect(api.getInputs('POST /v1/relatives')).toEqual([
    { body: { email: 'joan@example.com', studentIds: [mia.id] } },
  ]);
});

it('sends nothing when no student is ticked', async () => {
  const { api } = await renderWithTypedEmail();

  await userEvent.press(screen.getByRole('checkbox', { name: /Mia/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));
  await pressSend();

  expect(api.getInputs('POST /v1/relatives')).toEqual([]);
});

it('keeps the typed email when the server refuses', async () => {
  const { api } = await renderWithTypedEmail();
  api.failWith('POST /v1/relatives', 'relative_already_added', 409);

  await pressSend();

  await screen.findByText('That person is already on your account.');
  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('joan@example.com');
});

it('clears the refusal of an existing relative when the email is edited', async () => {
  const { api } = await renderWithTypedEmail();
  api.failWith('POST /v1/relatives', 'relative_already_added', 409);
  await pressSend();
  await screen.findByText('That person is already on your account.');

  await userEvent.paste(screen.getByLabelText('Their email'), 'tom@example.com');

  await waitFor(() => expect(screen.queryByText(/already on your account/)).toBeNull());
});
