import { createPageSchema, pageQuerySchema } from '../../models/schemas/paging.js';
import {
  pathwayInputSchema,
  programInputSchema,
  staffPathwaySchema,
  staffProgramSchema,
} from '../../models/schemas/pathways.js';
import { externalIdParamsSchema } from '../../models/schemas/timetable.js';
import { listPathways } from '../../services/timetable/listPathways.js';
import { listPrograms } from '../../services/timetable/listPublishedItems.js';
import { upsertPathway } from '../../services/timetable/upsertPathway.js';
import { upsertProgram } from '../../services/timetable/upsertProgram.js';
import { defineRoute } from '../defineRoute.js';

export const staffPathwayRoutes = [
  defineRoute(
    {
      operationId: 'upsertPathway',
      summary: 'Create or replace a pathway with its levels and skills',
      method: 'put',
      path: '/v1/staff/pathways/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: pathwayInputSchema,
      response: staffPathwaySchema,
      errors: ['timetable_conflict'],
    },
    ({ context, actor, params, body }) =>
      upsertPathway(context, actor.centre, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'listStaffPathways',
      summary: 'List pathways',
      method: 'get',
      path: '/v1/staff/pathways',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffPathwaySchema),
    },
    ({ context, actor, query }) => listPathways(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'upsertProgram',
      summary: 'Create or replace a program',
      method: 'put',
      path: '/v1/staff/programs/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: programInputSchema,
      response: staffProgramSchema,
      errors: ['not_found', 'timetable_conflict'],
    },
    ({ context, actor, params, body }) =>
      upsertProgram(context, actor.centre, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'listStaffPrograms',
      summary: 'List programs',
      method: 'get',
      path: '/v1/staff/programs',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffProgramSchema),
    },
    ({ context, actor, query }) => listPrograms(context, actor, query),
  ),
];
