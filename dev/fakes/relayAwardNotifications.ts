import type { Services } from '../../src/services/createServices';
import type { FakePushService } from './FakePushService';

/** Stands in for the push relay: each `award:new` event becomes the push that the server would send. */
export function relayAwardNotifications(
  { api, socket, sessionStore }: Pick<Services, 'api' | 'socket' | 'sessionStore'>,
  push: FakePushService,
): () => void {
  async function showAwardNotification(awardId: string) {
    const { membershipId } = sessionStore.getState();
    const [awards, settings] = await Promise.all([
      api.request('GET /v1/awards'),
      api.request('GET /v1/notification-settings'),
    ]);
    const award = awards.find(({ id }) => id === awardId);
    const setting = settings.find(({ kind, channel }) => kind === 'awards' && channel === 'push');
    if (award && setting?.isEnabled) {
      push.showNotification({
        title: `${award.student.firstName} earned an award for ${award.kind}`,
        body: award.note,
        data: { type: 'award', awardId, membershipId },
      });
    }
  }

  return socket.subscribe('award:new', ({ awardId }) => {
    showAwardNotification(awardId).catch(console.error);
  });
}
