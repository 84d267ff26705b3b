import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsInForeground } from '../hooks/useIsInForeground';
import { usePushPermission } from '../hooks/usePushPermission';
import { useSchedule } from '../hooks/useSchedule';
import { planReminders } from '../services/reminders/planReminders';
import { useMembership } from './MembershipContext';
import { useServices } from './ServicesContext';

/** Schedules lesson reminders from the cached schedule. */
export function ReminderSync() {
  const { reminderScheduler, preferencesStore, clock } = useServices();
  const { membership, centre } = useMembership();
  const { id: membershipId } = membership;
  const { timezone } = centre;
  const isEnabled = useStore(preferencesStore, (state) => state.areRemindersEnabled);
  const leadMinutes = useStore(preferencesStore, (state) => state.reminderLeadMinutes);
  const { data: entries } = useSchedule({ enabled: isEnabled });
  const { permission } = usePushPermission();
  // A return to the foreground plans again, which refills the limited slots even offline.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isEnabled || permission === 'denied') {
      reminderScheduler.replaceReminders(membershipId, []);
    } else if (entries && permission === 'granted' && isInForeground) {
      const options = { membershipId, timezone, leadMinutes, now: clock.now() };
      reminderScheduler.replaceReminders(membershipId, planReminders(entries, options));
    }
  }, [
    reminderScheduler,
    clock,
    membershipId,
    timezone,
    isEnabled,
    leadMinutes,
    entries,
    permission,
    isInForeground,
  ]);
  return null;
}
