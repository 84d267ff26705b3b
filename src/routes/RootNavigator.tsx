import { NavigationContainer } from '@react-navigation/native';
import { useStore } from 'zustand';
import { MembershipProvider } from '../providers/MembershipProvider';
import { useServices } from '../providers/ServicesContext';
import { selectMembership } from '../stores/sessionStore';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { AuthStack } from './AuthStack';
import { MemberStack } from './MemberStack';

export function RootNavigator() {
  const session = useStore(useServices().sessionStore);
  const theme = useNavigationTheme();
  const membership = selectMembership(session);

  // The key discards every screen and the query cache when the membership changes.
  return (
    <NavigationContainer key={membership?.id} theme={theme} documentTitle={{ enabled: false }}>
      {session.profile && membership ? (
        <MembershipProvider user={session.profile.user} membership={membership}>
          <MemberStack />
        </MembershipProvider>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
