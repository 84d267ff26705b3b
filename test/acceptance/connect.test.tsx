import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { fillFields } from '../support/fillFields';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

/** A fresh install, past the introduction. The centre's name is unique on the shared server. */
async function openConnectScreen(adapters = createFakeAdapters()) {
  const centreName = `Harbour Baths ${randomUUID().slice(0, 8)}`;
  await renderApp(await createTestCentre({ name: centreName }), { adapters });
  await pressButton('Skip');
  return centreName;
}

it('1. Connect by search: Sign in shows the selected centre', async () => {
  const centreName = await openConnectScreen();

  await fillFields({ 'Centre name': centreName.toLowerCase() });
  await pressButton(new RegExp(centreName));

  await screen.findByRole('heading', { name: 'Sign in' });
  expect(screen.getByText(centreName)).toBeOnTheScreen();
});

it('2. Scan permission denied: a notice shows and the search still works', async () => {
  const adapters = createFakeAdapters();
  adapters.qrScanner.requestPermission.mockResolvedValue('denied');
  const centreName = await openConnectScreen(adapters);

  await pressButton('Scan QR');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await fillFields({ 'Centre name': centreName });
  expect(await screen.findByRole('button', { name: new RegExp(centreName) })).toBeOnTheScreen();
});
