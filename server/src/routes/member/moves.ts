import { bookingSchema } from '../../models/schemas/booking.js';
import {
  enrolmentParamsSchema,
  moveInputSchema,
  moveOptionsSchema,
} from '../../models/schemas/moves.js';
import { listMoveOptions } from '../../services/moves/listMoveOptions.js';
import { moveEnrolment } from '../../services/moves/moveEnrolment.js';
import { defineRoute } from '../defineRoute.js';

export const moveRoutes = [
  defineRoute(
    {
      operationId: 'listMoveOptions',
      summary: 'List the classes that an enrolment can move to, each with its price difference',
      method: 'get',
      path: '/v1/enrolments/{enrolmentId}/move-options',
      access: 'holder',
      params: enrolmentParamsSchema,
      response: moveOptionsSchema,
      errors: ['enrolment_not_movable'],
    },
    ({ context, actor, params }) => listMoveOptions(context, actor, params.enrolmentId),
  ),
  defineRoute(
    {
      operationId: 'moveEnrolment',
      summary: 'Move an enrolment to another class, and start the payment of any difference',
      method: 'post',
      path: '/v1/enrolments/{enrolmentId}/move',
      access: 'holder',
      params: enrolmentParamsSchema,
      body: moveInputSchema,
      response: bookingSchema,
      errors: [
        'enrolment_not_movable',
        'payment_in_progress',
        'account_overdue',
        'level_mismatch',
        'class_full',
        'already_booked',
        'session_overlap',
        'booking_closed',
        'booking_type_unavailable',
        'price_changed',
        'saved_card_unavailable',
        'idempotency_key_reused',
      ],
    },
    ({ context, actor, params, body }) => moveEnrolment(context, actor, { ...params, ...body }),
  ),
];
