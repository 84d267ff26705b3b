import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { fillFields } from '../support/fillFields';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

/** A fresh install, past the introduction. The centre's name is unique on the shared server. */
async function openConnectScreen(adapters = createFakeAdapters()) {
  const centreName = `Harbour Baths ${randomUUID().slice(0, 8)}`;
  await renderApp(await createTestCentre({ name: centreName }), { adapters });
  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  return centreName;
}

it('1. shows the centre on Sign in after it is selected from a search', async () => {
  const centreName = await openConnectScreen();

  await fillFields({ 'Centre name': centreName.toLowerCase() });
  await userEvent.press(await screen.findByRole('button', { name: new RegExp(centreName) }));

  await screen.findByRole('heading', { name: 'Sign in' });
  expect(screen.getByText(centreName)).toBeOnTheScreen();
});

it('2. shows a notice and keeps the search working when the camera is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.qrScanner.requestPermission.mockResolvedValue('denied');
  const centreName = await openConnectScreen(adapters);

  await userEvent.press(await screen.findByRole('button', { name: 'Scan QR' }));

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await fillFields({ 'Centre name': centreName });
  expect(await screen.findByRole('button', { name: new RegExp(centreName) })).toBeOnTheScreen();
});
