/** Every error code of the API with its HTTP status. Codes are stable: clients branch on them. */
export const STATUS_BY_ERROR_CODE = {
  // Any operation
  invalid_input: 400,
  unauthenticated: 401,
  membership_inactive: 403,
  holder_required: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  // Centres and credentials
  centre_code_unknown: 404,
  credentials_incorrect: 403,
  password_incorrect: 403,
  email_taken: 409,
  link_invalid: 410,

  // Students, relatives and deletion
  student_has_future_sessions: 409,
  student_limit_reached: 409,
  holder_already_student: 409,
  relative_already_added: 409,
  relative_limit_reached: 409,
  invitation_limit_reached: 429,
  invitation_expired: 410,
  invitation_used: 410,
  invitation_replaced: 410,
  invitation_revoked: 410,
  membership_already_active: 409,
  account_conflict: 409,
  account_erased: 409,
  relative_required: 403,
  user_has_memberships: 409,

  // Timetable
  session_cancelled: 409,
  timetable_conflict: 409,

  // Booking
  class_full: 409,
  class_not_full: 409,
  already_booked: 409,
  session_overlap: 409,
  level_mismatch: 409,
  booking_closed: 409,
  booking_type_unavailable: 409,
  price_changed: 409,
  enrolment_not_movable: 409,

  // Billing
  account_overdue: 409,
  card_payments_unavailable: 409,
  saved_card_unavailable: 409,
  idempotency_key_reused: 409,
  invoice_not_payable: 409,
  invoice_not_editable: 409,
  payment_in_progress: 409,
  refund_exceeds_payment: 409,
  refund_in_progress: 409,
  payment_gateway_unavailable: 503,

  // Absences and make-ups
  credit_used: 409,
  credit_expired: 409,
  attendance_marked: 409,
  attendance_not_open: 409,
  session_started: 409,
  spot_reassigned: 409,
  absence_preview_changed: 409,

  // Progress
  assessment_done: 409,
  name_not_printable: 422,

  // Messages
  image_unreadable: 415,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
