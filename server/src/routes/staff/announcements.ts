import {
  announcementInputSchema,
  staffAnnouncementSchema,
} from '../../models/schemas/announcements.js';
import { createPageSchema, pageQuerySchema } from '../../models/schemas/paging.js';
import { externalIdParamsSchema } from '../../models/schemas/timetable.js';
import {
  listStaffAnnouncements,
  publishAnnouncement,
  withdrawAnnouncement,
} from '../../services/announcements/staffAnnouncements.js';
import { defineRoute } from '../defineRoute.js';

export const staffAnnouncementRoutes = [
  defineRoute(
    {
      operationId: 'publishAnnouncement',
      summary: 'Publish or correct an announcement. Each member is notified once',
      method: 'put',
      path: '/v1/staff/announcements/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: announcementInputSchema,
      response: staffAnnouncementSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params, body }) =>
      publishAnnouncement(context, actor, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'listStaffAnnouncements',
      summary: 'List announcements, withdrawn ones included',
      method: 'get',
      path: '/v1/staff/announcements',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffAnnouncementSchema),
    },
    ({ context, actor, query }) => listStaffAnnouncements(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'withdrawAnnouncement',
      summary: 'Withdraw an announcement. Publishing its externalId again does not restore it',
      method: 'delete',
      path: '/v1/staff/announcements/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => withdrawAnnouncement(context, actor, params.externalId),
  ),
];
