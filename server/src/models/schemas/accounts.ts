import { z } from 'zod';
import { MAX_STUDENTS_PER_ACCOUNT } from '../../rules/students.js';
import { personalDetailsSchema } from './auth.js';
import { emailSchema, externalIdSchema, idSchema, instantSchema } from './common.js';
import { pageQuerySchema } from './paging.js';
import { studentDetailSchema, studentInputSchema } from './students.js';

export const accountInputSchema = z.object({
  holder: personalDetailsSchema
    .extend({ email: emailSchema })
    .describe(
      'Ignored once the holder has accepted their invitation: they then keep their own details',
    ),
  students: z
    .array(studentInputSchema.extend({ externalId: externalIdSchema }))
    .max(MAX_STUDENTS_PER_ACCOUNT)
    .refine(
      (students) => new Set(students.map(({ externalId }) => externalId)).size === students.length,
      'Each student needs a different externalId',
    )
    .describe(
      "Students that are not listed stay on the account. An empty medical note keeps the stored one. A field that is sent unchanged keeps the family's edit, and a deleted student is not restored",
    ),
});

export const accountQuerySchema = pageQuerySchema.extend({ email: emailSchema.optional() });

export const staffAccountSchema = z
  .object({
    id: idSchema,
    externalId: z.string().nullable().describe('Null for a family that registered in the app'),
    status: z.enum(['not_invited', 'invited', 'invitation_expired', 'active', 'erased']),
    holder: z
      .object({ email: z.string(), firstName: z.string(), lastName: z.string(), phone: z.string() })
      .nullable()
      .describe('Null once erased'),
    students: z.array(studentDetailSchema.extend({ externalId: z.string().nullable() })),
    balanceDue: z.string(),
    overdueSince: z.iso.date().nullable(),
  })
  .meta({ id: 'StaffAccount' });

export const deletionStatusSchema = z
  .object({
    erasesAt: instantSchema.nullable().describe('Null unless deletion was requested'),
    withdrawalDays: z.int(),
  })
  .meta({ id: 'DeletionStatus' });

export const staffDeletionRequestSchema = z
  .object({
    id: idSchema.describe("The account's id"),
    externalId: z.string().nullable(),
    requestedAt: instantSchema,
    erasesAt: instantSchema,
    erasedAt: instantSchema.nullable(),
  })
  .meta({ id: 'StaffDeletionRequest' });

export type AccountInput = z.output<typeof accountInputSchema>;
export type AccountQuery = z.output<typeof accountQuerySchema>;
export type StaffAccount = z.output<typeof staffAccountSchema>;
export type DeletionStatus = z.output<typeof deletionStatusSchema>;
