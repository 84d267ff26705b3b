import { screen } from '@testing-library/react-native';
import { buildHome } from '../../test/fixtures/schedule';
import { createTestServices } from '../../test/support/createTestServices';
import { renderScreen } from '../../test/support/renderScreen';
import { MemberTabs } from './MemberTabs';

it.each([
  [{ unreadMessageCount: 2 }, 'Messages, 2 unread'],
  [{ unseenAwardCount: 1 }, 'Progress, 1 new award'],
])('with %o labels a tab "%s"', async (counts, label) => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildHome(counts));

  await renderScreen(MemberTabs, { services });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});
