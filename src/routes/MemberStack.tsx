import { createStackNavigator } from '@react-navigation/stack';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AppearanceScreen } from '../screens/account/AppearanceScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { LicencesScreen } from '../screens/help/LicencesScreen';
import { ScheduleHistoryScreen } from '../screens/schedule/ScheduleHistoryScreen';
import { AddStudentScreen } from '../screens/students/AddStudentScreen';
import { EditStudentScreen } from '../screens/students/EditStudentScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { MemberTabs } from './MemberTabs';
import type { MemberParamList } from './paramLists';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<MemberParamList>();

export function MemberStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={MemberTabs} />

      {/* Schedule */}
      <Stack.Screen name="ScheduleHistory" component={ScheduleHistoryScreen} />

      {/* Booking */}

      {/* Billing */}

      {/* Progress */}

      {/* Messages */}

      {/* Students and relatives */}
      <Stack.Screen name="Students" component={StudentsScreen} />
      <Stack.Screen name="AddStudent" component={AddStudentScreen} />
      <Stack.Screen name="EditStudent" component={EditStudentScreen} />

      {/* Personal details and centres */}

      {/* Notifications */}

      {/* Account and help */}
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
