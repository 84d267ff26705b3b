import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { HelpScreen } from './HelpScreen';

async function pressRow(name: RegExp, services = createTestServices()) {
  await renderScreen(HelpScreen, { services });
  await userEvent.press(screen.getByRole('button', { name }));
  return services;
}

it('dials the centre without the spaces in its number', async () => {
  const { linkOpener } = await pressRow(/Call the centre/);

  expect(linkOpener.openInOtherApp).toHaveBeenCalledWith('tel:01632960123');
});

it('shows the number when the device cannot make calls', async () => {
  const services = createTestServices();
  services.linkOpener.openInOtherApp.mockRejectedValue(new Error('No handler for tel:'));

  await pressRow(/Call the centre/, services);

  expect(await screen.findByText(/The number is 01632 960123/)).toBeOnTheScreen();
});

it('quotes the centre’s cutoff in the absence answer', async () => {
  await pressRow(/can’t make a lesson/);

  expect(screen.getByText(/at least 24 hours before/)).toBeOnTheScreen();
});

it('quotes the centre’s window in the make-up answer', async () => {
  await pressRow(/make-up lessons work/);

  expect(screen.getByText(/lasts for 30 days/)).toBeOnTheScreen();
});

it('tells a relative who can book', async () => {
  await pressRow(/Can I book/, createTestServices({ role: 'relative' }));

  expect(screen.getByText(/Only Anna Clarke can book/)).toBeOnTheScreen();
});

it('puts the app version in a problem report', async () => {
  const { linkOpener } = await pressRow(/Report a problem/);

  expect(linkOpener.openInOtherApp).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:reception@example\.com\?.*Lapwing%201\.0\.0/),
  );
});

it('opens the server’s privacy notice', async () => {
  const { linkOpener } = await pressRow(/Privacy notice/);

  expect(linkOpener.openWebPage).toHaveBeenCalledWith('https://api.test/privacy');
});
