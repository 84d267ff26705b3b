import { createPageSchema } from '../../models/schemas/paging.js';
import {
  classInputSchema,
  externalIdParamsSchema,
  staffClassSchema,
  staffSessionQuerySchema,
  staffSessionSchema,
  staffTermSchema,
  termInputSchema,
} from '../../models/schemas/timetable.js';
import { listSessions } from '../../services/timetable/listSessions.js';
import { upsertClass } from '../../services/timetable/upsertClass.js';
import { upsertTerm } from '../../services/timetable/upsertTerm.js';
import { defineRoute } from '../defineRoute.js';

export const staffTimetableRoutes = [
  defineRoute(
    {
      operationId: 'upsertTerm',
      summary: 'Create or replace a term',
      method: 'put',
      path: '/v1/staff/terms/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: termInputSchema,
      response: staffTermSchema,
      errors: ['timetable_conflict'],
    },
    ({ context, actor, params, body }) =>
      upsertTerm(context, actor.centre, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'upsertClass',
      summary: 'Create or replace a weekly class, and generate its sessions',
      method: 'put',
      path: '/v1/staff/classes/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: classInputSchema,
      response: staffClassSchema,
      errors: ['not_found', 'timetable_conflict'],
    },
    ({ context, actor, params, body }) =>
      upsertClass(context, actor.centre, params.externalId, body),
  ),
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
];
