import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { AppProviders } from '../../src/providers/AppProviders';
import { MembershipProvider } from '../../src/providers/MembershipProvider';
import type { Services } from '../../src/services/createServices';
import { selectMembership } from '../../src/stores/sessionStore';

interface ScreenHostProps {
  Screen: ComponentType;
  services: Services;
  params?: object;
  /** Receives each action that would leave the screen, with its payload. */
  onNavigate?: (action: object) => void;
}

const Stack = createStackNavigator();

/** One screen, inside the app's providers and a navigator of its own. */
export function ScreenHost({ Screen, services, params, onNavigate }: ScreenHostProps) {
  const session = services.sessionStore.getState();
  const membership = selectMembership(session);
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
    </Stack.Navigator>
  );

  return (
    <AppProviders services={services}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => onNavigate?.({ type, ...payload })}
      >
        {session.profile && membership ? (
          <MembershipProvider user={session.profile.user} membership={membership}>
            {navigator}
          </MembershipProvider>
        ) : (
          navigator
        )}
      </NavigationContainer>
    </AppProviders>
  );
}
