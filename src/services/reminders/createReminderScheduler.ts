import { selectMembership, type SessionStore } from '../../stores/sessionStore';
import type { DeviceAdapters, ScheduledNotification } from '../deviceInterfaces';

/** Keeps the phone's scheduled notifications to those of the open membership. */
export function createReminderScheduler(
  sessionStore: SessionStore,
  { push, crashReporter }: DeviceAdapters,
) {
  let lastUpdate = Promise.resolve();
  let requestedJson: string | undefined;

  /** Updates run in turn, so that one in progress cannot add reminders after a later clearing. */
  function enqueueUpdate(reminders: ScheduledNotification[]): void {
    const json = JSON.stringify(reminders);
    if (json === requestedJson) {
      return;
    }
    requestedJson = json;
    lastUpdate = lastUpdate
      .then(() => push.replaceScheduled(reminders))
      .catch((error: unknown) => {
        requestedJson = undefined;
        crashReporter.reportError(error);
      });
  }

  sessionStore.subscribe((session, previous) => {
    const previousId = selectMembership(previous)?.id;
    if (previousId && previousId !== selectMembership(session)?.id) {
      enqueueUpdate([]);
    }
  });

  return {
    /** Does nothing once `membershipId` is no longer the open membership. */
    replaceReminders(membershipId: string, reminders: ScheduledNotification[]): void {
      if (selectMembership(sessionStore.getState())?.id === membershipId) {
        enqueueUpdate(reminders);
      }
    },
  };
}
