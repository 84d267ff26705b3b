import { z } from 'zod';
import { idSchema } from './common.js';
import { pageQuerySchema } from './paging.js';

export const studentClassSchema = z.object({ studentId: idSchema, classId: idSchema });

export type StudentClass = z.output<typeof studentClassSchema>;

const classSummarySchema = z.object({
  classId: idSchema,
  student: z.object({ id: idSchema, firstName: z.string(), colorIndex: z.int() }),
  programName: z.string(),
  levelName: z.string(),
  termName: z.string(),
  weekday: z.int().describe('1 is Monday, 7 is Sunday'),
  startTime: z.string().describe("`HH:mm` in the centre's timezone"),
});

export const waitingListEntrySchema = classSummarySchema
  .extend({
    id: idSchema,
    position: z.int().nullable().describe('1 is next in line. Null once a spot is offered'),
    offerExpiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'WaitingListEntry' });

export type WaitingListEntry = z.output<typeof waitingListEntrySchema>;

export const renewalSchema = classSummarySchema
  .extend({ heldUntil: z.iso.datetime().nullable().describe('Set during the priority period') })
  .meta({ id: 'Renewal' });

export type Renewal = z.output<typeof renewalSchema>;

export const renewalQuerySchema = pageQuerySchema.extend({
  classId: idSchema.describe('The class in the later term'),
});

export type RenewalQuery = z.output<typeof renewalQuerySchema>;

export const bookingPromptsSchema = z
  .object({
    waitingListEntries: z.array(waitingListEntrySchema).describe('Offers first'),
    renewals: z.array(renewalSchema).describe("Next term's classes that continue current ones"),
  })
  .meta({ id: 'BookingPrompts' });

export type BookingPrompts = z.output<typeof bookingPromptsSchema>;

export const entryParamsSchema = z.object({ entryId: idSchema });

export const entryQuerySchema = pageQuerySchema.extend({
  classId: idSchema.optional(),
  studentId: idSchema.optional(),
});

export type EntryQuery = z.output<typeof entryQuerySchema>;
