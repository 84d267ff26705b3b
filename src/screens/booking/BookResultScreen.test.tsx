import { screen } from '@testing-library/react-native';
import { buildBookingDraft } from '../../../test/fixtures/booking';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookResultScreen } from './BookResultScreen';

it('says what to pay at reception when an invoice is due', async () => {
  const params = { draft: buildBookingDraft(), dueOn: '2027-01-18' };

  await renderScreen(BookResultScreen, { services: createTestServices(), params });

  expect(screen.getByText(/pay £150.00 at reception by 18 January/)).toBeOnTheScreen();
});

it('says that there is nothing to pay when no invoice is due', async () => {
  const params = { draft: buildBookingDraft(), dueOn: null };

  await renderScreen(BookResultScreen, { services: createTestServices(), params });

  expect(screen.getByText(/There’s nothing to pay/)).toBeOnTheScreen();
});
