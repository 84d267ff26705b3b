import { act, screen } from '@testing-library/react-native';
import { otherCentre } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { JoinCentreScreen } from './JoinCentreScreen';

it('keeps the error when larger text moves the footer into the content', async () => {
  setWindowDimensions({ height: 568, fontScale: 1 });
  const services = createTestServices();
  services.api.failWith('POST /v1/profile/memberships', 'internal_error', 500);
  await renderScreen(JoinCentreScreen, { services, params: { centre: otherCentre } });
  await pressButton('Join this centre');
  await screen.findByText(/Something went wrong/);

  act(() => setWindowDimensions({ fontScale: 2 }));

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});
