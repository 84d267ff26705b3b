import { z } from 'zod';
import { notificationSettingSchema, pushTokenSchema } from '../../models/schemas/notifications.js';
import {
  listNotificationSettings,
  updateNotificationSetting,
} from '../../services/notifications/notificationSettings.js';
import { registerPushToken } from '../../services/notifications/registerPushToken.js';
import { defineRoute } from '../defineRoute.js';

export const notificationRoutes = [
  defineRoute(
    {
      operationId: 'registerPushToken',
      summary: "Store this phone's push token until the auth session ends",
      method: 'put',
      path: '/v1/push-token',
      access: 'user',
      body: pushTokenSchema,
    },
    ({ context, actor, body }) => registerPushToken(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'listNotificationSettings',
      summary: 'List the notifications that this membership can receive, by kind and channel',
      method: 'get',
      path: '/v1/notification-settings',
      access: 'member',
      response: z.array(notificationSettingSchema),
    },
    ({ context, actor }) => listNotificationSettings(context, actor),
  ),
  defineRoute(
    {
      operationId: 'updateNotificationSetting',
      summary: 'Switch one kind of notification on or off for one channel',
      method: 'patch',
      path: '/v1/notification-settings',
      access: 'member',
      body: notificationSettingSchema,
    },
    ({ context, actor, body }) => updateNotificationSetting(context, actor, body),
  ),
];
