import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildAnnouncement } from '../../../test/fixtures/announcements';
import { buildHome } from '../../../test/fixtures/schedule';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AccountScreen } from '../account/AccountScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MessagesScreen } from '../messages/MessagesScreen';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';

const GET_LIST = 'GET /v1/announcements';
const PUT_READ = 'PUT /v1/announcements/{announcementId}/read';

const announcement = buildAnnouncement();
const params = { announcementId: announcement.id };

function createServices(announcements = [announcement], role: 'holder' | 'relative' = 'holder') {
  const services = createTestServices({ role });
  services.api.respondTo(GET_LIST, announcements);
  services.api.respondTo(PUT_READ, undefined);
  return services;
}

describe('entry points', () => {
  it.each([
    [1, { name: 'AnnouncementDetail', params }],
    [2, { name: 'Announcements' }],
  ])('Home with %i unread navigates to %j', async (count, expectedAction) => {
    const services = createServices();
    services.api.respondTo(
      'GET /v1/home',
      buildHome({ unreadAnnouncements: { count, latest: announcement } }),
    );
    const { onNavigate } = await renderScreen(HomeScreen, { services });

    await userEvent.press(await screen.findByText(announcement.title));

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining(expectedAction));
  });

  it('Messages shows the unread count', async () => {
    await renderScreen(MessagesScreen, { services: createServices() });

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });

  it('Account shows the unread count to a relative', async () => {
    await renderScreen(AccountScreen, { services: createServices([announcement], 'relative') });

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('labels only the unread announcement as new', async () => {
    const services = createServices([
      announcement,
      buildAnnouncement({ id: 'older', isRead: true }),
    ]);

    await renderScreen(AnnouncementsScreen, { services });

    expect(await screen.findAllByText('New')).toHaveLength(1);
  });

  it('shows the empty state when there are none', async () => {
    await renderScreen(AnnouncementsScreen, { services: createServices([]) });

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('marks an unread announcement as read', async () => {
    const services = createServices();
    services.api.delay(PUT_READ);

    await renderScreen(AnnouncementDetailScreen, { services, params });

    await waitFor(() => expect(services.api.getInputs(PUT_READ)).toEqual([{ path: params }]));
  });

  it('shows "No longer available" when the announcement was withdrawn', async () => {
    await renderScreen(AnnouncementDetailScreen, { services: createServices([]), params });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers Retry when the list cannot load', async () => {
    const services = createServices();
    services.api.failWith(GET_LIST, 'rate_limited', 429);

    await renderScreen(AnnouncementDetailScreen, { services, params });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
