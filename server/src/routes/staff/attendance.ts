import { z } from 'zod';
import {
  attendanceMarksSchema,
  markedAttendanceSchema,
  reasonInputSchema,
  sessionCancellationSchema,
  sessionParamsSchema,
} from '../../models/schemas/absences.js';
import { staffCreditQuerySchema, staffCreditSchema } from '../../models/schemas/credits.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import { cancelSession } from '../../services/absences/cancelSession.js';
import { markAttendance } from '../../services/absences/markAttendance.js';
import { listStaffCredits } from '../../services/credits/listStaffCredits.js';
import { defineRoute } from '../defineRoute.js';

export const staffAttendanceRoutes = [
  defineRoute(
    {
      operationId: 'cancelSession',
      summary: 'Cancel a session, credit its students and notify their families',
      method: 'post',
      path: '/v1/staff/sessions/{sessionId}/cancel',
      access: 'staff',
      params: sessionParamsSchema,
      body: reasonInputSchema,
      response: sessionCancellationSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params, body }) => cancelSession(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'markAttendance',
      summary: 'Mark students of a session as attended or no-show',
      method: 'put',
      path: '/v1/staff/sessions/{sessionId}/attendance',
      access: 'staff',
      params: sessionParamsSchema,
      body: attendanceMarksSchema,
      response: z.array(markedAttendanceSchema),
      errors: ['not_found', 'session_cancelled', 'attendance_not_open'],
    },
    ({ context, actor, params, body }) => markAttendance(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'listStaffCredits',
      summary: 'List make-up credits',
      method: 'get',
      path: '/v1/staff/credits',
      access: 'staff',
      query: staffCreditQuerySchema,
      response: createPageSchema(staffCreditSchema),
    },
    ({ context, actor, query }) => listStaffCredits(context, actor, query),
  ),
];
