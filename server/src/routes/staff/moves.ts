import { enrolmentParamsSchema, staffMoveInputSchema } from '../../models/schemas/moves.js';
import { enrolmentSchema } from '../../models/schemas/staffBilling.js';
import { moveCentreEnrolment } from '../../services/moves/moveCentreEnrolment.js';
import { defineRoute } from '../defineRoute.js';

export const staffMoveRoutes = [
  defineRoute(
    {
      operationId: 'moveCentreEnrolment',
      summary: 'Move an enrolment to any class, and invoice or return the difference',
      method: 'post',
      path: '/v1/staff/enrolments/{enrolmentId}/move',
      access: 'staff',
      params: enrolmentParamsSchema,
      body: staffMoveInputSchema,
      response: enrolmentSchema,
      errors: [
        'enrolment_not_movable',
        'payment_in_progress',
        'class_full',
        'already_booked',
        'session_overlap',
        'booking_closed',
        'booking_type_unavailable',
        'idempotency_key_reused',
      ],
    },
    ({ context, actor, params, body }) =>
      moveCentreEnrolment(context, actor, { ...params, ...body }),
  ),
];
