import { z } from 'zod';
import { createTextSchema, idSchema } from './common.js';

export const announcementParamsSchema = z.object({ announcementId: idSchema });

export const announcementSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    programName: z.string().nullable().describe('Null when it is for the whole centre'),
    levelName: z.string().nullable().describe('Set when it is for one class'),
    publishedAt: z.iso.datetime(),
    isRead: z.boolean(),
  })
  .meta({ id: 'Announcement' });

export type Announcement = z.output<typeof announcementSchema>;

export const unreadAnnouncementsSchema = z
  .object({
    count: z.int(),
    latest: announcementSchema.pick({ id: true, title: true, body: true }),
  })
  .meta({ id: 'UnreadAnnouncements' });

export type UnreadAnnouncements = z.output<typeof unreadAnnouncementsSchema>;

export const announcementInputSchema = z
  .object({
    title: createTextSchema(100),
    body: createTextSchema(2000).describe('Plain text'),
    programId: idSchema.nullable().default(null).describe('Limits the audience to one program'),
    classId: idSchema.nullable().default(null).describe('Limits the audience to one class'),
  })
  .refine(({ programId, classId }) => !programId || !classId, {
    path: ['classId'],
    message: 'programId and classId must not both be set',
  });

export type AnnouncementInput = z.output<typeof announcementInputSchema>;

export const staffAnnouncementSchema = z
  .object({
    id: idSchema,
    externalId: z.string(),
    title: z.string(),
    body: z.string(),
    programId: idSchema.nullable(),
    classId: idSchema.nullable(),
    publishedAt: z.iso.datetime(),
    withdrawnAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'StaffAnnouncement' });

export type StaffAnnouncement = z.output<typeof staffAnnouncementSchema>;
