import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useProfileRefresh } from '../hooks/useProfile';
import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { MembershipProvider } from '../providers/MembershipProvider';
import { OfflinePrefetch } from '../providers/OfflinePrefetch';
import { ReminderSync } from '../providers/ReminderSync';
import { useServices } from '../providers/ServicesContext';
import { selectMembership } from '../stores/sessionStore';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { AuthStack } from './AuthStack';
import { useLinkNavigation } from './linking';
import { MemberStack } from './MemberStack';

export function RootNavigator() {
  const session = useStore(useServices().sessionStore);
  const theme = useNavigationTheme();
  const membership = selectMembership(session);
  const navigationRef = useNavigationContainerRef<ReactNavigation.RootParamList>();
  const openPendingLink = useLinkNavigation(navigationRef);
  useProfileRefresh();
  useTokenRevocation();

  // The key discards every screen and the query cache when the user or membership changes.
  return (
    <NavigationContainer
      key={membership?.id ?? session.profile?.user.id}
      ref={navigationRef}
      onReady={openPendingLink}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {session.profile && membership ? (
        <MembershipProvider user={session.profile.user} membership={membership}>
          <OfflinePrefetch />
          <ReminderSync />
          <MemberStack />
        </MembershipProvider>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
