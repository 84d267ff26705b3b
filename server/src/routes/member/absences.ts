import { z } from 'zod';
import {
  attendanceParamsSchema,
  reasonInputSchema,
  sessionDetailSchema,
} from '../../models/schemas/absences.js';
import {
  awayPeriodSchema,
  awayReportSchema,
  awayResultSchema,
  awaySessionSchema,
} from '../../models/schemas/awayPeriods.js';
import { getSessionDetail } from '../../services/absences/getSessionDetail.js';
import { previewAwayPeriod } from '../../services/absences/previewAwayPeriod.js';
import { reportAbsence } from '../../services/absences/reportAbsence.js';
import { reportAwayPeriod } from '../../services/absences/reportAwayPeriod.js';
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
  defineRoute(
    {
      operationId: 'previewAwayPeriod',
      summary: 'List the sessions that students would miss in a period, and the credits they earn',
      method: 'post',
      path: '/v1/absences/preview',
      access: 'holder',
      body: awayPeriodSchema,
      response: z.array(awaySessionSchema),
      errors: ['not_found'],
    },
    ({ context, actor, body }) => previewAwayPeriod(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'reportAwayPeriod',
      summary: 'Report the previewed absences, all or none. Repeating the request changes nothing',
      method: 'post',
      path: '/v1/absences',
      access: 'holder',
      body: awayReportSchema,
      response: awayResultSchema,
      errors: ['not_found', 'absence_preview_changed'],
    },
    ({ context, actor, body }) => reportAwayPeriod(context, actor, body),
  ),
];
