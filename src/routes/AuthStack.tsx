import { createStackNavigator } from '@react-navigation/stack';
import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FindCentreScreen } from '../screens/centres/FindCentreScreen';
import { JoinCentreScreen } from '../screens/centres/JoinCentreScreen';
import { NoMembershipScreen } from '../screens/centres/NoMembershipScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { InvitationScreen } from '../screens/invitation/InvitationScreen';
import { IntroductionScreen } from '../screens/introduction/IntroductionScreen';
import type { SessionState } from '../stores/sessionStore';
import type { AuthParamList } from './paramLists';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthParamList>();

function getInitialRouteName({ profile, centre }: SessionState, hasSeenIntroduction: boolean) {
  if (profile) {
    return 'NoMembership';
  }
  if (centre) {
    return 'SignIn';
  }
  return hasSeenIntroduction ? 'Connect' : 'Introduction';
}

/** Every screen outside a membership: signed out, or signed in with none open. */
export function AuthStack() {
  const stackOptions = useStackOptions();
  const { sessionStore, preferencesStore } = useServices();
  const hasSeenIntroduction = useStore(preferencesStore, (state) => state.hasSeenIntroduction);
  const initialRouteName = useStore(sessionStore, (state) =>
    getInitialRouteName(state, hasSeenIntroduction),
  );

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={stackOptions}>
      {initialRouteName === 'Introduction' && (
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
      )}
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />

      <Stack.Screen name="NoMembership" component={NoMembershipScreen} />
      <Stack.Screen name="FindCentre" component={FindCentreScreen} />
      <Stack.Screen name="JoinCentre" component={JoinCentreScreen} />
    </Stack.Navigator>
  );
}
