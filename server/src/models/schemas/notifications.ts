import { z } from 'zod';
import { notificationChannel, notificationKind, pushPlatform } from '../tables/notifications.js';
import { createTextSchema, idSchema } from './common.js';

const notificationKindSchema = z.enum(notificationKind.enumValues).meta({ id: 'NotificationKind' });
const notificationChannelSchema = z
  .enum(notificationChannel.enumValues)
  .meta({ id: 'NotificationChannel' });

export const notificationSettingSchema = z
  .object({
    kind: notificationKindSchema,
    channel: notificationChannelSchema,
    isEnabled: z.boolean(),
  })
  .meta({ id: 'NotificationSetting' });

export const pushTokenSchema = z
  .object({
    token: createTextSchema(512).describe('The APNs or FCM device token'),
    platform: z.enum(pushPlatform.enumValues),
  })
  .meta({ id: 'PushToken' });

/** What the app opens when the notification is tapped. */
export const notificationTargetSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('announcement'), announcementId: idSchema }),
    z.object({ type: z.literal('award'), awardId: idSchema }),
    z.object({ type: z.literal('progress'), studentId: idSchema }),
    z.object({ type: z.literal('session'), attendanceId: idSchema }),
    z.object({ type: z.literal('waiting_lists') }),
    z.object({ type: z.literal('credit'), creditId: idSchema }),
    z.object({ type: z.literal('thread') }),
    z.object({ type: z.literal('billing') }),
  ])
  .meta({ id: 'NotificationTarget' });

export type NotificationKind = z.output<typeof notificationKindSchema>;
export type NotificationChannel = z.output<typeof notificationChannelSchema>;
export type NotificationSetting = z.output<typeof notificationSettingSchema>;
export type NotificationTarget = z.output<typeof notificationTargetSchema>;
export type PushToken = z.output<typeof pushTokenSchema>;
