import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppProviders } from '../../src/providers/AppProviders';
import { MembershipProvider } from '../../src/providers/MembershipProvider';
import type { Services } from '../../src/services/createServices';
import { selectMembership } from '../../src/stores/sessionStore';

interface RenderScreenOptions {
  services: Services;
  params?: object;
}

const Stack = createStackNavigator();

/** Renders one screen. `onNavigate` records each action that would leave it, with its payload. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { services, params }: RenderScreenOptions,
) {
  const onNavigate = jest.fn();
  const onTransitionEnd = jest.fn();
  const session = services.sessionStore.getState();
  const membership = selectMembership(session);
  const navigator = (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none' }}
      screenListeners={{ transitionEnd: onTransitionEnd }}
    >
      <Stack.Screen
        name="ScreenUnderTest"
        component={Screen as ComponentType}
        initialParams={params}
      />
    </Stack.Navigator>
  );

  render(
    <AppProviders services={services}>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => onNavigate({ type, ...payload })}
      >
        {session.profile && membership ? (
          <MembershipProvider user={session.profile.user} membership={membership}>
            {navigator}
          </MembershipProvider>
        ) : (
          navigator
        )}
      </NavigationContainer>
    </AppProviders>,
  );
  // The navigator opens its first card from a timer, which must not fire after the test's last await.
  await waitFor(() => expect(onTransitionEnd).toHaveBeenCalled(), { interval: 5 });
  return { onNavigate };
}
