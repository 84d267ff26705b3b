import type { Route } from './defineRoute.js';
import { absenceRoutes } from './member/absences.js';
import { announcementRoutes } from './member/announcements.js';
import { authRoutes } from './member/auth.js';
import { awardRoutes } from './member/awards.js';
import { billingRoutes } from './member/billing.js';
import { bookingRoutes } from './member/booking.js';
import { calendarRoutes } from './member/calendar.js';
import { centreRoutes } from './member/centres.js';
import { connectionRoutes } from './member/connection.js';
import { creditRoutes } from './member/credits.js';
import { deletionRoutes } from './member/deletion.js';
import { documentRoutes } from './member/documents.js';
import { invitationRoutes } from './member/invitations.js';
import { messageRoutes } from './member/messages.js';
import { moveRoutes } from './member/moves.js';
import { notificationRoutes } from './member/notifications.js';
import { profileRoutes } from './member/profile.js';
import { progressRoutes } from './member/progress.js';
import { relativeRoutes } from './member/relatives.js';
import { scheduleRoutes } from './member/schedule.js';
import { studentRoutes } from './member/students.js';
import { waitingListRoutes } from './member/waitingLists.js';
import { paymentGatewayRoutes } from './paymentGateway.js';
import { staffAccountRoutes } from './staff/accounts.js';
import { staffAnnouncementRoutes } from './staff/announcements.js';
import { staffAssessmentRoutes } from './staff/assessments.js';
import { staffAttendanceRoutes } from './staff/attendance.js';
import { staffAwardRoutes } from './staff/awards.js';
import { staffCentreRoutes } from './staff/centre.js';
import { staffEnrolmentRoutes } from './staff/enrolments.js';
import { staffInvoiceRoutes } from './staff/invoices.js';
import { staffMessageRoutes } from './staff/messages.js';
import { staffMoveRoutes } from './staff/moves.js';
import { staffPathwayRoutes } from './staff/pathways.js';
import { staffPaymentRoutes } from './staff/payments.js';
import { staffProgressRoutes } from './staff/progress.js';
import { staffSessionRoutes } from './staff/sessions.js';
import { staffTimetableRoutes } from './staff/timetable.js';
import { staffWaitingListRoutes } from './staff/waitingLists.js';

/** Every API route, under its heading in the API reference. Express tries them in this order. */
export const routesByTag: Record<string, Route[]> = {
  // Members
  Schedule: scheduleRoutes,
  Booking: bookingRoutes,
  'Waiting lists': waitingListRoutes,
  'Class moves': moveRoutes,
  Absences: absenceRoutes,
  'Credits and make-ups': creditRoutes,
  Calendar: calendarRoutes,
  Progress: progressRoutes,
  Awards: awardRoutes,
  'Certificates and receipts': documentRoutes,
  Messages: messageRoutes,
  Announcements: announcementRoutes,
  Connection: connectionRoutes,
  Notifications: notificationRoutes,
  Billing: billingRoutes,
  'Payment gateway': paymentGatewayRoutes,
  Centres: centreRoutes,
  Authentication: authRoutes,
  Profile: profileRoutes,
  Students: studentRoutes,
  Relatives: relativeRoutes,
  Invitations: invitationRoutes,
  Deletion: deletionRoutes,

  // Staff
  'Staff: accounts': staffAccountRoutes,
  'Staff: messages': staffMessageRoutes,
  'Staff: announcements': staffAnnouncementRoutes,
  'Staff: progress': staffProgressRoutes,
  'Staff: assessments': staffAssessmentRoutes,
  'Staff: awards': staffAwardRoutes,
  'Staff: attendance and credits': staffAttendanceRoutes,
  'Staff: centre settings': staffCentreRoutes,
  'Staff: enrolments': staffEnrolmentRoutes,
  'Staff: waiting lists': staffWaitingListRoutes,
  'Staff: class moves': staffMoveRoutes,
  'Staff: invoices': staffInvoiceRoutes,
  'Staff: payments and refunds': staffPaymentRoutes,
  'Staff: pathways and programs': staffPathwayRoutes,
  'Staff: timetable': staffTimetableRoutes,
  'Staff: sessions': staffSessionRoutes,
};
