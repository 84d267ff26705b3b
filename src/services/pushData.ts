import { z } from 'zod';
import type { Schema } from './apiTypes';

const recipientSchema = z.object({ membershipId: z.string() });

const pushDataSchema = z.discriminatedUnion('type', [
  recipientSchema.extend({ type: z.literal('announcement'), announcementId: z.string() }),
  recipientSchema.extend({ type: z.literal('award'), awardId: z.string() }),
  recipientSchema.extend({ type: z.literal('progress'), studentId: z.string() }),
  recipientSchema.extend({ type: z.literal('session'), attendanceId: z.string() }),
  recipientSchema.extend({ type: z.literal('waiting_lists') }),
  recipientSchema.extend({ type: z.literal('credit'), creditId: z.string() }),
  recipientSchema.extend({ type: z.literal('thread') }),
  recipientSchema.extend({ type: z.literal('billing') }),
]) satisfies z.ZodType<Schema<'NotificationTarget'>>;

export type PushData = z.output<typeof pushDataSchema>;

/** Undefined for a payload that the relay altered, or whose type is newer than this app. */
export function parsePushData(data: unknown): PushData | undefined {
  return pushDataSchema.safeParse(data).data;
}
