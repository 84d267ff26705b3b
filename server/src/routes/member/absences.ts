import {
  attendanceParamsSchema,
  reasonInputSchema,
  sessionDetailSchema,
} from '../../models/schemas/absences.js';
import { getSessionDetail } from '../../services/absences/getSessionDetail.js';
import { reportAbsence } from '../../services/absences/reportAbsence.js';
import { withdrawAbsence } from '../../services/absences/withdrawAbsence.js';
import { defineRoute } from '../defineRoute.js';

export const absenceRoutes = [
  defineRoute(
    {
      operationId: 'getSessionDetail',
      summary: "Read one student's session with the actions that it allows",
      method: 'get',
      path: '/v1/attendances/{attendanceId}',
      access: 'member',
      params: attendanceParamsSchema,
      response: sessionDetailSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => getSessionDetail(context, actor, params.attendanceId),
  ),
  defineRoute(
    {
      operationId: 'reportAbsence',
      summary: 'Report an absence. Repeating the request changes nothing',
      method: 'put',
      path: '/v1/attendances/{attendanceId}/absence',
      access: 'holder',
      params: attendanceParamsSchema,
      body: reasonInputSchema,
      response: sessionDetailSchema,
      errors: ['not_found', 'session_cancelled', 'attendance_marked'],
    },
    ({ context, actor, params, body }) => reportAbsence(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'withdrawAbsence',
      summary: 'Withdraw an absence and void its credit',
      method: 'delete',
      path: '/v1/attendances/{attendanceId}/absence',
      access: 'holder',
      params: attendanceParamsSchema,
      response: sessionDetailSchema,
      errors: [
        'not_found',
        'session_cancelled',
        'session_started',
        'credit_used',
        'spot_reassigned',
      ],
    },
    ({ context, actor, params }) => withdrawAbsence(context, actor, params.attendanceId),
  ),
];
