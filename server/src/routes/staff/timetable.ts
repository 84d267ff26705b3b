import { createPageSchema, pageQuerySchema } from '../../models/schemas/paging.js';
import {
  classInputSchema,
  externalIdParamsSchema,
  holidayInputSchema,
  staffClassSchema,
  staffHolidaySchema,
  staffTermSchema,
  termInputSchema,
} from '../../models/schemas/timetable.js';
import { deleteClass } from '../../services/timetable/deleteClass.js';
import { deleteHoliday, upsertHoliday } from '../../services/timetable/holidays.js';
import {
  listClasses,
  listHolidays,
  listTerms,
} from '../../services/timetable/listPublishedItems.js';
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
      operationId: 'listStaffTerms',
      summary: 'List terms',
      method: 'get',
      path: '/v1/staff/terms',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffTermSchema),
    },
    ({ context, actor, query }) => listTerms(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'upsertHoliday',
      summary: 'Create or replace a holiday, on which no class has a session',
      method: 'put',
      path: '/v1/staff/holidays/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: holidayInputSchema,
      response: staffHolidaySchema,
      errors: ['timetable_conflict'],
    },
    ({ context, actor, params, body }) =>
      upsertHoliday(context, actor.centre, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'deleteHoliday',
      summary: 'Delete a holiday, and generate sessions on its dates',
      method: 'delete',
      path: '/v1/staff/holidays/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => deleteHoliday(context, actor.centre, params.externalId),
  ),
  defineRoute(
    {
      operationId: 'listStaffHolidays',
      summary: 'List holidays',
      method: 'get',
      path: '/v1/staff/holidays',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffHolidaySchema),
    },
    ({ context, actor, query }) => listHolidays(context, actor, query),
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
      operationId: 'deleteClass',
      summary: 'Delete a class that has never been booked',
      method: 'delete',
      path: '/v1/staff/classes/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      errors: ['not_found', 'timetable_conflict'],
    },
    ({ context, actor, params }) => deleteClass(context, actor.centre, params.externalId),
  ),
  defineRoute(
    {
      operationId: 'listStaffClasses',
      summary: 'List classes',
      method: 'get',
      path: '/v1/staff/classes',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffClassSchema),
    },
    ({ context, actor, query }) => listClasses(context, actor, query),
  ),
];
