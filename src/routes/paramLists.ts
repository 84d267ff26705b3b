import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

/** Screens that an emailed link opens, signed in or not. */
type LinkParamList = {
  ResetPassword: { token: string };
  Invitation: { token: string };
};

export type AuthParamList = LinkParamList & {
  Introduction: undefined;

  Connect: undefined;
  SignIn: undefined;
};

export type TabParamList = {
  Home: undefined;
  Schedule: undefined;
  Progress: { studentId: string } | undefined;
  Messages: undefined;
};

export type MemberParamList = LinkParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Schedule
  ScheduleHistory: undefined;
  SessionDetail: { attendanceId: string };
  Credits: undefined;
  BookMakeup: { creditId: string };

  // Booking
  BookClass: undefined;

  // Billing
  Billing: undefined;
  PayOverdue: undefined;

  // Progress
  AwardDetail: { awardId: string };

  // Messages
  MessageImage: { messageId: string };

  // Students and relatives
  Students: undefined;
  AddStudent: { isAccountHolder: boolean } | undefined;
  EditStudent: { studentId: string };
  Relatives: undefined;
  DeleteAccount: undefined;

  // Personal details and centres
  PersonalDetails: undefined;
  SwitchCentre: undefined;

  // Notifications
  NotificationSettings: undefined;

  // Account and help
  Account: undefined;
  Appearance: undefined;
  Help: undefined;
  Licences: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParamList> = StackScreenProps<
  AuthParamList,
  Name
>;
export type MemberScreenProps<Name extends keyof MemberParamList> = StackScreenProps<
  MemberParamList,
  Name
>;
