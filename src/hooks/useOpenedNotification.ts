import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMembership } from '../providers/MembershipContext';
import { useServices } from '../providers/ServicesContext';
import { parsePushData, type PushData } from '../services/pushData';
import { useInvalidate } from './useInvalidate';

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useOpenedNotification(): void {
  const navigation = useNavigation();
  const { push, session, sessionStore } = useServices();
  const membershipId = useMembership().membership.id;
  const invalidate = useInvalidate();

  // The target may be on screen already, with data from before the notification.
  function openTarget(data: PushData) {
    switch (data.type) {
      case 'announcement':
        void invalidate('announcements');
        return navigation.navigate('AnnouncementDetail', { announcementId: data.announcementId });
      case 'award':
        void invalidate('awards');
        return navigation.navigate('AwardDetail', { awardId: data.awardId });
      case 'progress':
        void invalidate('progress');
        return navigation.navigate(
          'Tabs',
          { screen: 'Progress', params: { studentId: data.studentId } },
          { pop: true },
        );
      case 'session':
        void invalidate('schedule');
        return navigation.navigate('SessionDetail', { attendanceId: data.attendanceId });
      case 'waiting_lists':
        void invalidate('home');
        return navigation.navigate('WaitingLists');
      case 'credit':
        void invalidate('booking', 'credits');
        return navigation.navigate('BookMakeup', { creditId: data.creditId });
      case 'thread':
        return navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true });
      case 'billing':
        void invalidate('billing');
        return navigation.navigate('Billing');
    }
  }

  const handleOpened = useEffectEvent(() => {
    const data = parsePushData(push.getOpenedData());
    const membership = sessionStore
      .getState()
      .profile?.memberships.find(({ id }) => id === data?.membershipId);
    if (membership && membership.id !== membershipId) {
      // The notification stays uncleared, so that the new membership's navigator opens it.
      session.switchMembership(membership);
      return;
    }
    push.clearOpenedData();
    if (data && membership) {
      openTarget(data);
    }
  });

  useEffect(() => {
    handleOpened();
    return push.subscribeToOpened(() => handleOpened());
  }, [push]);
}
