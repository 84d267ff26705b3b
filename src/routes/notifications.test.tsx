import { act, render, screen, waitFor } from '@testing-library/react-native';
import { buildSessionDetail } from '../../test/fixtures/absences';
import { buildMessage, serveThread } from '../../test/fixtures/messages';
import { buildAnnouncement } from '../../test/fixtures/announcements';
import { buildAward } from '../../test/fixtures/progress';
import { buildMembership, user } from '../../test/fixtures/session';
import { createTestServices } from '../../test/support/createTestServices';
import { App } from '../App';
import type { Schema } from '../services/apiTypes';

const AWARD_NOTE = '“Great kicking!”';

function buildNotification(
  target: Schema<'NotificationTarget'>,
  membershipId = buildMembership().id,
) {
  return { title: 'News', body: '', data: { ...target, membershipId } };
}

const buildAwardNotification = (membershipId?: string) =>
  buildNotification({ type: 'award', awardId: 'award-effort' }, membershipId);

function createServices() {
  const services = createTestServices();
  services.api.respondTo('GET /v1/awards', [buildAward({ seen: true })]);
  services.api.respondTo('PUT /v1/push-token', undefined);
  return services;
}

async function renderHome(services = createServices()) {
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Hello, Anna' });
  return services;
}

describe('opening a notification', () => {
  it('shows the award while the app is running', async () => {
    const { push } = await renderHome();

    act(() => push.openNotification(buildAwardNotification()));

    expect(await screen.findByText(AWARD_NOTE)).toBeOnTheScreen();
  });

  it('shows the award on a cold start', async () => {
    const services = createServices();
    services.push.openNotification(buildAwardNotification());

    render(<App services={services} />);

    expect(await screen.findByText(AWARD_NOTE)).toBeOnTheScreen();
  });

  it('shows the thread on a cold start', async () => {
    const services = createServices();
    serveThread(services, [buildMessage(1, { body: 'See you on Tuesday' })]);
    services.push.openNotification(buildNotification({ type: 'thread' }));

    render(<App services={services} />);

    expect(await screen.findByText('See you on Tuesday')).toBeOnTheScreen();
  });

  it('shows the session on a cold start', async () => {
    const services = createServices();
    services.api.respondTo('GET /v1/attendances/{attendanceId}', buildSessionDetail());
    services.push.openNotification(
      buildNotification({ type: 'session', attendanceId: 'attendance-1' }),
    );

    render(<App services={services} />);

    expect(await screen.findByText('Swimming · Stage 3')).toBeOnTheScreen();
  });

  it('shows Progress for a scheduled assessment', async () => {
    const { push } = await renderHome();

    act(() =>
      push.openNotification(buildNotification({ type: 'progress', studentId: 'student-mia' })),
    );

    expect(await screen.findByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
  });

  it('shows the announcement', async () => {
    const services = createServices();
    const announcement = buildAnnouncement({ isRead: true });
    services.api.respondTo('GET /v1/announcements', [announcement]);
    const { push } = await renderHome(services);

    act(() =>
      push.openNotification(
        buildNotification({ type: 'announcement', announcementId: announcement.id }),
      ),
    );

    expect(await screen.findByText(announcement.body)).toBeOnTheScreen();
  });

  it('switches to the membership that the notification is for', async () => {
    const services = createServices();
    const otherMembership = buildMembership({ id: 'membership-other', role: 'relative' });
    services.sessionStore.setState({
      profile: { user, memberships: [buildMembership(), otherMembership] },
    });
    await renderHome(services);

    act(() => services.push.openNotification(buildAwardNotification(otherMembership.id)));

    expect(await screen.findByText(AWARD_NOTE)).toBeOnTheScreen();
    expect(services.sessionStore.getState().membershipId).toBe(otherMembership.id);
  });

  it("stays on Home for another user's notification", async () => {
    const { push } = await renderHome();

    await act(async () => push.openNotification(buildAwardNotification('membership-unknown')));

    expect(screen.queryByRole('heading', { name: 'Award' })).toBeNull();
  });
});

it('registers the push token when permission is granted', async () => {
  const services = createServices();
  services.push.permission = 'granted';

  await renderHome(services);

  await waitFor(() =>
    expect(services.api.getInputs('PUT /v1/push-token')).toEqual([
      { body: { token: 'fake-push-token', platform: 'android' } },
    ]),
  );
});

it('registers the push token again when the socket reconnects', async () => {
  const services = createServices();
  services.push.permission = 'granted';
  await renderHome(services);
  await waitFor(() => expect(services.api.getInputs('PUT /v1/push-token')).toHaveLength(1));

  await act(async () => services.socket.replayEvent('connect', undefined));

  await waitFor(() => expect(services.api.getInputs('PUT /v1/push-token')).toHaveLength(2));
});
