import { z } from 'zod';
import { calendarSubscriptionSchema } from '../../models/schemas/calendar.js';
import { createTextSchema } from '../../models/schemas/common.js';
import {
  deleteCalendarSubscription,
  getCalendarSubscription,
  issueCalendarToken,
} from '../../services/calendar/calendarSubscriptions.js';
import { getCalendarFeed } from '../../services/calendar/getCalendarFeed.js';
import { defineRoute } from '../defineRoute.js';

export const calendarRoutes = [
  defineRoute(
    {
      operationId: 'getCalendarSubscription',
      summary: "Get this membership's calendar link",
      method: 'get',
      path: '/v1/calendar-subscription',
      access: 'member',
      response: calendarSubscriptionSchema,
    },
    ({ context, actor }) => getCalendarSubscription(context, actor),
  ),
  defineRoute(
    {
      operationId: 'enableCalendarSubscription',
      summary: "Create this membership's calendar link, unless it has one",
      method: 'put',
      path: '/v1/calendar-subscription',
      access: 'member',
      response: calendarSubscriptionSchema,
    },
    ({ context, actor }) => issueCalendarToken(context, actor, { shouldReplace: false }),
  ),
  defineRoute(
    {
      operationId: 'replaceCalendarSubscription',
      summary: 'Issue a new calendar link and revoke the previous one',
      method: 'post',
      path: '/v1/calendar-subscription/replace',
      access: 'member',
      response: calendarSubscriptionSchema,
    },
    ({ context, actor }) => issueCalendarToken(context, actor, { shouldReplace: true }),
  ),
  defineRoute(
    {
      operationId: 'deleteCalendarSubscription',
      summary: "Revoke this membership's calendar link",
      method: 'delete',
      path: '/v1/calendar-subscription',
      access: 'member',
    },
    ({ context, actor }) => deleteCalendarSubscription(context, actor),
  ),
  defineRoute(
    {
      operationId: 'getCalendarFeed',
      summary: 'Download the lessons of a calendar link as iCalendar. The token is the credential',
      method: 'get',
      path: '/v1/calendars/{token}/lessons.ics',
      access: 'public',
      params: z.object({ token: createTextSchema(100) }),
      downloadType: 'text/calendar',
    },
    ({ context, params }) => getCalendarFeed(context, params.token),
  ),
];
