import { enrolmentParamsSchema } from '../../models/schemas/moves.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import {
  enrolmentCancellationSchema,
  enrolmentInputSchema,
  enrolmentQuerySchema,
  enrolmentSchema,
} from '../../models/schemas/staffBilling.js';
import {
  cancelCentreEnrolment,
  createEnrolment,
  listEnrolments,
} from '../../services/booking/staffEnrolments.js';
import { defineRoute } from '../defineRoute.js';

export const staffEnrolmentRoutes = [
  defineRoute(
    {
      operationId: 'listEnrolments',
      summary: 'List enrolments',
      method: 'get',
      path: '/v1/staff/enrolments',
      access: 'staff',
      query: enrolmentQuerySchema,
      response: createPageSchema(enrolmentSchema),
    },
    ({ context, actor, query }) => listEnrolments(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'createEnrolment',
      summary: 'Enrol a student, whatever their level or balance',
      method: 'post',
      path: '/v1/staff/enrolments',
      access: 'staff',
      body: enrolmentInputSchema,
      response: enrolmentSchema,
      errors: [
        'class_full',
        'already_booked',
        'session_overlap',
        'session_cancelled',
        'booking_closed',
        'booking_type_unavailable',
      ],
    },
    ({ context, actor, body }) => createEnrolment(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'cancelEnrolment',
      summary: 'Cancel an enrolment and return the money for its unused sessions',
      method: 'post',
      path: '/v1/staff/enrolments/{enrolmentId}/cancel',
      access: 'staff',
      params: enrolmentParamsSchema,
      response: enrolmentCancellationSchema,
    },
    ({ context, actor, params }) => cancelCentreEnrolment(context, actor, params.enrolmentId),
  ),
];
