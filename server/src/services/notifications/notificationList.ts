import { assessmentScheduled } from './definitions/assessmentScheduled.js';
import { announcementPublished } from './definitions/announcementPublished.js';
import { awardGranted } from './definitions/awardGranted.js';
import { invoiceOverdue } from './definitions/invoiceOverdue.js';
import { creditExpiring, makeupSpotOpened } from './definitions/makeupCredit.js';
import { bookingRefunded, paymentFailed } from './definitions/paymentUnsuccessful.js';
import { sessionCancelled, sessionMoved } from './definitions/sessionChanged.js';
import { spotOffered, spotOfferExpired } from './definitions/spotOffer.js';
import { staffReply } from './definitions/staffReply.js';
import { classChanged, instructorChanged } from './definitions/timetableChanged.js';
import type { NotificationDefinition } from './NotificationDefinition.js';

/** A new notification is one file in `definitions/` and one line here. */
const definitions = {
  assessment_scheduled: assessmentScheduled,
  announcement_published: announcementPublished,
  award_granted: awardGranted,
  booking_refunded: bookingRefunded,
  class_changed: classChanged,
  credit_expiring: creditExpiring,
  instructor_changed: instructorChanged,
  invoice_overdue: invoiceOverdue,
  makeup_spot_opened: makeupSpotOpened,
  payment_failed: paymentFailed,
  session_cancelled: sessionCancelled,
  session_moved: sessionMoved,
  spot_offer_expired: spotOfferExpired,
  spot_offered: spotOffered,
  staff_reply: staffReply,
};

export type NotificationName = keyof typeof definitions;
export type NotificationPayload<Name extends NotificationName> = Parameters<
  (typeof definitions)[Name]['createDrafts']
>[1];

export const notificationDefinitions: {
  [Name in NotificationName]: NotificationDefinition<NotificationPayload<Name>>;
} = definitions;
