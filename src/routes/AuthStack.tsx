import { createStackNavigator } from '@react-navigation/stack';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import type { AuthParamList } from './paramLists';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<AuthParamList>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Connect" component={ConnectScreen} />
    </Stack.Navigator>
  );
}
