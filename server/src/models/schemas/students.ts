import { z } from 'zod';
import { idempotencyKeySchema } from './billing.js';
import { calendarDateSchema, createTextSchema, idSchema, nameSchema } from './common.js';

export const studentParamsSchema = z.object({ studentId: idSchema });

/** Relatives read this and phones cache it, so it holds no birth date or medical note. */
export const studentSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    lastName: z.string(),
    colorIndex: z.number().int(),
    isAccountHolder: z.boolean(),
  })
  .meta({ id: 'Student' });

export const studentDetailSchema = studentSchema
  .extend({ birthDate: calendarDateSchema, medicalNote: z.string().nullable() })
  .meta({ id: 'StudentDetail' });

export const studentInputSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  birthDate: calendarDateSchema.describe("Not after today in the centre's timezone"),
  medicalNote: createTextSchema(1000, 0)
    .nullish()
    .transform((note) => note || null),
});

export const newStudentSchema = studentInputSchema.extend({
  isAccountHolder: z.boolean().default(false).describe('True for at most one student per account'),
  idempotencyKey: idempotencyKeySchema
    .optional()
    .describe('Repeating the request with the same key returns the student that it first added'),
});

export type StudentInput = z.output<typeof studentInputSchema>;
export type NewStudent = z.output<typeof newStudentSchema>;
