import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { CalendarScreen } from './CalendarScreen';

const ENABLED = { isEnabled: true, url: 'https://api.test/v1/calendars/first/lessons.ics' };
const DISABLED = { isEnabled: false, url: null };

async function renderCalendar(subscription: Schema<'CalendarSubscription'> = ENABLED) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/calendar-subscription', subscription);
  await renderScreen(CalendarScreen, { services });
  await screen.findByText(/Anyone with the link/);
  return services;
}

it('offers the link once it has been created', async () => {
  const { api } = await renderCalendar(DISABLED);
  api.respondTo('PUT /v1/calendar-subscription', ENABLED);

  await pressButton('Create my calendar link');

  expect(await screen.findByRole('button', { name: 'Add to my calendar' })).toBeOnTheScreen();
});

it('disables link creation while offline', async () => {
  const { network } = await renderCalendar(DISABLED);

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Create my calendar link' })).toBeDisabled();
});

it('subscribes through a webcal URL', async () => {
  const { linkOpener } = await renderCalendar();

  await pressButton('Add to my calendar');

  expect(linkOpener.openInOtherApp).toHaveBeenCalledWith(
    'webcal://api.test/v1/calendars/first/lessons.ics',
  );
});

it('shares the new link after a replacement', async () => {
  const { api, shareSheet } = await renderCalendar();
  const url = 'https://api.test/v1/calendars/second/lessons.ics';
  api.respondTo('POST /v1/calendar-subscription/replace', { isEnabled: true, url });

  await pressButton(/Replace the link/);
  await pressButton('Replace link');
  await screen.findByText('Your new link is ready');
  await pressButton('Share the link');

  expect(shareSheet.shareText).toHaveBeenCalledWith(url);
});

it('turns the link off after a confirmation', async () => {
  const { api } = await renderCalendar();
  api.respondTo('DELETE /v1/calendar-subscription', undefined);

  await pressButton(/Turn off the link/);
  await pressButton('Turn off link');

  expect(await screen.findByRole('button', { name: 'Create my calendar link' })).toBeOnTheScreen();
});

it('shows the error when turning the link off fails', async () => {
  const { api } = await renderCalendar();
  api.failWith('DELETE /v1/calendar-subscription', 'internal_error', 500);

  await pressButton(/Turn off the link/);
  await pressButton('Turn off link');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

it('asks for permission when reminders are turned on', async () => {
  const { push } = await renderCalendar();

  fireEvent(screen.getByLabelText('Lesson reminders'), 'valueChange', true);

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  expect(push.permission).toBe('granted');
});

it('stores the chosen lead time', async () => {
  const { preferencesStore } = await renderCalendar();
  act(() => void preferencesStore.setState({ areRemindersEnabled: true }));

  await userEvent.press(screen.getByRole('radio', { name: '2 hours before' }));

  expect(preferencesStore.getState().reminderLeadMinutes).toBe(120);
});

it('loads the subscription after Retry when its request failed', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/calendar-subscription', 'rate_limited', 429);
  await renderScreen(CalendarScreen, { services });
  await screen.findByText('We couldn’t load your link');
  services.api.respondTo('GET /v1/calendar-subscription', ENABLED);

  await pressButton('Retry');

  expect(await screen.findByText('Your calendar link is on')).toBeOnTheScreen();
});
