import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ApiErrorCode } from '../services/ApiError';
import type { Schema } from '../services/apiTypes';

/** The answers that the booking steps collect. */
export type BookingDraft = {
  student: Schema<'Student'>;
  program: Schema<'BookableProgram'>;
  levelName: string;
  option: Schema<'BookingOption'>;
  checkout: Schema<'Checkout'>;
};

/** The class move that the member is about to confirm. */
export type MoveDraft = Pick<
  Schema<'MoveOptions'>,
  'student' | 'levelName' | 'currentClass' | 'checkout'
> & { enrolmentId: string; option: Schema<'MoveOption'> };

/** Passed back to a list of classes when the option that was confirmed could not be booked. */
type FailedAttempt = { attemptedOptionId?: string; conflictCode?: ApiErrorCode };

/** Screens of both stacks. An emailed link opens the first two, signed in or not. */
type SharedParamList = {
  ResetPassword: { token: string };
  Invitation: { token: string };
  ForgotPassword: { email: string } | undefined;
  FindCentre: undefined;
  JoinCentre: { centre: Schema<'Centre'> };
};

export type AuthParamList = SharedParamList & {
  Introduction: undefined;

  Connect: undefined;
  SignIn: { email: string } | undefined;
  Register: { centre: Schema<'Centre'>; email: string };
  NoMembership: undefined;
};

export type TabParamList = {
  Home: undefined;
  Schedule: undefined;
  Progress: { studentId: string } | undefined;
  Messages: undefined;
};

export type MemberParamList = SharedParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Schedule
  ScheduleHistory: undefined;
  SessionDetail: { attendanceId: string };
  Credits: undefined;
  BookMakeup: { creditId: string };
  Away: { from: string; studentId?: string; reason?: string };

  // Booking
  BookClass: undefined;
  BookProgram: Pick<BookingDraft, 'student'>;
  BookLevel: Pick<BookingDraft, 'student' | 'program'>;
  BookOption: Pick<BookingDraft, 'student' | 'program'> & FailedAttempt;
  BookConfirm: BookingDraft;
  BookPayment: { draft: BookingDraft; paymentId: string };
  BookResult: { draft: BookingDraft; dueOn: string | null };
  TermOffer: { studentId: string; classId: string };
  FullClasses: Pick<BookingDraft, 'student' | 'program'>;
  WaitingLists: undefined;

  // Billing
  Billing: undefined;
  InvoiceDetail: { invoiceId: string };
  PayInvoices: { invoiceId?: string } | undefined;
  Payment: { paymentId: string };

  // Class moves
  MoveClass: { enrolmentId: string } & FailedAttempt;
  MoveConfirm: MoveDraft;
  MovePayment: { draft: MoveDraft; paymentId: string };
  MoveResult: MoveDraft;

  // Progress
  Awards: { studentId: string };
  AwardDetail: { awardId: string };

  // Messages
  MessageImage: { messageId: string };
  Announcements: undefined;
  AnnouncementDetail: { announcementId: string };

  // Students and relatives
  Students: undefined;
  AddStudent: { isAccountHolder: boolean } | undefined;
  EditStudent: { studentId: string };
  Relatives: undefined;
  InviteRelative: undefined;
  RelativeDetail: { relativeId: string };
  DeleteAccount: undefined;

  // Personal details and centres
  PersonalDetails: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  SwitchCentre: undefined;

  // Notifications
  NotificationSettings: undefined;
  Calendar: undefined;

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
