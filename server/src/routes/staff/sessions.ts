import { sessionParamsSchema } from '../../models/schemas/absences.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import { rosterSchema } from '../../models/schemas/roster.js';
import {
  sessionChangeSchema,
  staffSessionQuerySchema,
  staffSessionSchema,
} from '../../models/schemas/timetable.js';
import { changeSession } from '../../services/timetable/changeSession.js';
import { getRoster } from '../../services/timetable/getRoster.js';
import { listSessions } from '../../services/timetable/listSessions.js';
import { defineRoute } from '../defineRoute.js';

export const staffSessionRoutes = [
  defineRoute(
    {
      operationId: 'listStaffSessions',
      summary: 'List sessions with their spot counts',
      method: 'get',
      path: '/v1/staff/sessions',
      access: 'staff',
      query: staffSessionQuerySchema,
      response: createPageSchema(staffSessionSchema),
    },
    ({ context, actor, query }) => listSessions(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'changeSession',
      summary: 'Move one session, or change its venue or instructor',
      method: 'patch',
      path: '/v1/staff/sessions/{sessionId}',
      access: 'staff',
      params: sessionParamsSchema,
      body: sessionChangeSchema,
      response: staffSessionSchema,
      errors: ['not_found', 'session_cancelled', 'timetable_conflict'],
    },
    ({ context, actor, params, body }) => changeSession(context, actor, params.sessionId, body),
  ),
  defineRoute(
    {
      operationId: 'getRoster',
      summary: "List a session's students with their medical notes",
      method: 'get',
      path: '/v1/staff/sessions/{sessionId}/roster',
      access: 'staff',
      params: sessionParamsSchema,
      response: rosterSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => getRoster(context, actor, params.sessionId),
  ),
];
