import { z } from 'zod';
import {
  homeSchema,
  scheduleEntrySchema,
  scheduleQuerySchema,
} from '../../models/schemas/schedule.js';
import { getHome } from '../../services/schedule/getHome.js';
import { getSchedule } from '../../services/schedule/getSchedule.js';
import { defineRoute } from '../defineRoute.js';

export const scheduleRoutes = [
  defineRoute(
    {
      operationId: 'getHome',
      summary: 'Read everything that Home shows',
      method: 'get',
      path: '/v1/home',
      access: 'member',
      response: homeSchema,
    },
    ({ context, actor }) => getHome(context, actor),
  ),
  defineRoute(
    {
      operationId: 'getSchedule',
      summary: 'List the sessions of every visible student, in start order',
      method: 'get',
      path: '/v1/schedule',
      access: 'member',
      query: scheduleQuerySchema,
      response: z.array(scheduleEntrySchema),
    },
    ({ context, actor, query }) => getSchedule(context, actor, query),
  ),
];
