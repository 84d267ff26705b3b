import { createStackNavigator } from '@react-navigation/stack';
import { AwayScreen } from '../screens/absences/AwayScreen';
import { BookMakeupScreen } from '../screens/absences/BookMakeupScreen';
import { CreditsScreen } from '../screens/absences/CreditsScreen';
import { SessionDetailScreen } from '../screens/absences/SessionDetailScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AppearanceScreen } from '../screens/account/AppearanceScreen';
import { AnnouncementDetailScreen } from '../screens/announcements/AnnouncementDetailScreen';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { InvoiceDetailScreen } from '../screens/billing/InvoiceDetailScreen';
import { PayInvoicesScreen } from '../screens/billing/PayInvoicesScreen';
import { PaymentScreen } from '../screens/billing/PaymentScreen';
import { BookConfirmScreen } from '../screens/booking/BookConfirmScreen';
import { BookLevelScreen } from '../screens/booking/BookLevelScreen';
import { BookOptionScreen } from '../screens/booking/BookOptionScreen';
import { BookPaymentScreen } from '../screens/booking/BookPaymentScreen';
import { BookProgramScreen } from '../screens/booking/BookProgramScreen';
import { BookResultScreen } from '../screens/booking/BookResultScreen';
import { BookStudentScreen } from '../screens/booking/BookStudentScreen';
import { TermOfferScreen } from '../screens/booking/TermOfferScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { FindCentreScreen } from '../screens/centres/FindCentreScreen';
import { JoinCentreScreen } from '../screens/centres/JoinCentreScreen';
import { SwitchCentreScreen } from '../screens/centres/SwitchCentreScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { LicencesScreen } from '../screens/help/LicencesScreen';
import { MessageImageScreen } from '../screens/messages/MessageImageScreen';
import { MoveClassScreen } from '../screens/moves/MoveClassScreen';
import { MoveConfirmScreen } from '../screens/moves/MoveConfirmScreen';
import { MovePaymentScreen } from '../screens/moves/MovePaymentScreen';
import { MoveResultScreen } from '../screens/moves/MoveResultScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { ChangeEmailScreen } from '../screens/profile/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen';
import { AwardDetailScreen } from '../screens/progress/AwardDetailScreen';
import { AwardsScreen } from '../screens/progress/AwardsScreen';
import { ScheduleHistoryScreen } from '../screens/schedule/ScheduleHistoryScreen';
import { RelativesScreen } from '../screens/relatives/RelativesScreen';
import { InviteRelativeScreen } from '../screens/relatives/InviteRelativeScreen';
import { RelativeDetailScreen } from '../screens/relatives/RelativeDetailScreen';
import { InvitationScreen } from '../screens/invitation/InvitationScreen';
import { DeleteAccountScreen } from '../screens/deletion/DeleteAccountScreen';
import { AddStudentScreen } from '../screens/students/AddStudentScreen';
import { EditStudentScreen } from '../screens/students/EditStudentScreen';
import { StudentsScreen } from '../screens/students/StudentsScreen';
import { FullClassesScreen } from '../screens/waitingLists/FullClassesScreen';
import { WaitingListsScreen } from '../screens/waitingLists/WaitingListsScreen';
import { MemberTabs } from './MemberTabs';
import type { MemberParamList } from './paramLists';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<MemberParamList>();

export function MemberStack() {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={MemberTabs} />

      {/* Schedule */}
      <Stack.Screen name="ScheduleHistory" component={ScheduleHistoryScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen
        name="BookMakeup"
        component={BookMakeupScreen}
        getId={({ params }) => params.creditId}
      />
      <Stack.Screen name="Away" component={AwayScreen} />

      {/* Booking */}
      <Stack.Screen name="BookClass" component={BookStudentScreen} />
      <Stack.Screen name="BookProgram" component={BookProgramScreen} />
      <Stack.Screen name="BookLevel" component={BookLevelScreen} />
      <Stack.Screen name="BookOption" component={BookOptionScreen} />
      <Stack.Screen name="BookConfirm" component={BookConfirmScreen} />
      <Stack.Screen name="BookPayment" component={BookPaymentScreen} />
      <Stack.Screen name="BookResult" component={BookResultScreen} />
      <Stack.Screen name="TermOffer" component={TermOfferScreen} />
      <Stack.Screen name="FullClasses" component={FullClassesScreen} />
      <Stack.Screen name="WaitingLists" component={WaitingListsScreen} />

      {/* Billing */}
      <Stack.Screen name="Billing" component={BillingScreen} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
      <Stack.Screen name="PayInvoices" component={PayInvoicesScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />

      {/* Class moves */}
      <Stack.Screen name="MoveClass" component={MoveClassScreen} />
      <Stack.Screen name="MoveConfirm" component={MoveConfirmScreen} />
      <Stack.Screen name="MovePayment" component={MovePaymentScreen} />
      <Stack.Screen name="MoveResult" component={MoveResultScreen} />

      {/* Progress */}
      <Stack.Screen name="Awards" component={AwardsScreen} />
      <Stack.Screen name="AwardDetail" component={AwardDetailScreen} />

      {/* Messages */}
      <Stack.Screen name="MessageImage" component={MessageImageScreen} />
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen
        name="AnnouncementDetail"
        component={AnnouncementDetailScreen}
        getId={({ params }) => params.announcementId}
      />

      {/* Students and relatives */}
      <Stack.Screen name="Students" component={StudentsScreen} />
      <Stack.Screen name="AddStudent" component={AddStudentScreen} />
      <Stack.Screen name="EditStudent" component={EditStudentScreen} />
      <Stack.Screen name="Relatives" component={RelativesScreen} />
      <Stack.Screen name="InviteRelative" component={InviteRelativeScreen} />
      <Stack.Screen name="RelativeDetail" component={RelativeDetailScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

      {/* Personal details and centres */}
      <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="SwitchCentre" component={SwitchCentreScreen} />
      <Stack.Screen name="FindCentre" component={FindCentreScreen} />
      <Stack.Screen name="JoinCentre" component={JoinCentreScreen} />

      {/* Notifications */}
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />

      {/* Account and help */}
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
