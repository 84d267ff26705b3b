import { z } from 'zod';
import {
  announcementParamsSchema,
  announcementSchema,
} from '../../models/schemas/announcements.js';
import {
  listAnnouncements,
  markAnnouncementRead,
} from '../../services/announcements/memberAnnouncements.js';
import { defineRoute } from '../defineRoute.js';

export const announcementRoutes = [
  defineRoute(
    {
      operationId: 'listAnnouncements',
      summary: "List the member's announcements of the last 365 days, latest first",
      method: 'get',
      path: '/v1/announcements',
      access: 'member',
      response: z.array(announcementSchema),
    },
    ({ context, actor }) => listAnnouncements(context, actor),
  ),
  defineRoute(
    {
      operationId: 'markAnnouncementRead',
      summary: 'Mark an announcement as read by this user',
      method: 'put',
      path: '/v1/announcements/{announcementId}/read',
      access: 'member',
      params: announcementParamsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => markAnnouncementRead(context, actor, params.announcementId),
  ),
];
