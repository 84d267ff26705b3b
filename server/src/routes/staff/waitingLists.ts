import { createPageSchema } from '../../models/schemas/paging.js';
import {
  entryParamsSchema,
  entryQuerySchema,
  renewalQuerySchema,
  renewalSchema,
  studentClassSchema,
  waitingListEntrySchema,
} from '../../models/schemas/waitingLists.js';
import { listClassRenewals } from '../../services/renewals/listClassRenewals.js';
import {
  createCentreEntry,
  deleteCentreEntry,
  listCentreEntries,
} from '../../services/waitingLists/staffEntries.js';
import { defineRoute } from '../defineRoute.js';

export const staffWaitingListRoutes = [
  defineRoute(
    {
      operationId: 'listWaitingListEntries',
      summary: 'List waiting students and open offers',
      method: 'get',
      path: '/v1/staff/waiting-list-entries',
      access: 'staff',
      query: entryQuerySchema,
      response: createPageSchema(waitingListEntrySchema),
    },
    ({ context, actor, query }) => listCentreEntries(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'createWaitingListEntry',
      summary: 'Add a student to the end of a waiting list',
      method: 'post',
      path: '/v1/staff/waiting-list-entries',
      access: 'staff',
      body: studentClassSchema,
      response: waitingListEntrySchema,
      errors: [
        'class_not_full',
        'level_mismatch',
        'already_booked',
        'session_overlap',
        'booking_closed',
        'booking_type_unavailable',
      ],
    },
    ({ context, actor, body }) => createCentreEntry(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'deleteWaitingListEntry',
      summary: 'Remove a student from a waiting list, and pass on their offer',
      method: 'delete',
      path: '/v1/staff/waiting-list-entries/{entryId}',
      access: 'staff',
      params: entryParamsSchema,
    },
    ({ context, actor, params }) => deleteCentreEntry(context, actor, params.entryId),
  ),
  defineRoute(
    {
      operationId: 'listRenewals',
      summary: "List the current students who have neither booked nor declined next term's class",
      method: 'get',
      path: '/v1/staff/renewals',
      access: 'staff',
      query: renewalQuerySchema,
      response: createPageSchema(renewalSchema),
    },
    ({ context, actor, query }) => listClassRenewals(context, actor, query),
  ),
];
