import { z } from 'zod';
import { awardKind } from '../tables/awards.js';
import {
  createTextSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './common.js';
import { nestedPageQuerySchema } from './nestedPaging.js';
import { studentSchema } from './students.js';

const awardKindSchema = z.enum(awardKind.enumValues).meta({ id: 'AwardKind' });

const awardFields = {
  id: idSchema,
  kind: awardKindSchema,
  note: z.string(),
  awardedBy: z.string(),
  awardedAt: instantSchema,
};

export const awardSchema = z
  .object({
    ...awardFields,
    student: studentSchema,
    seen: z.boolean().describe('By the requesting user'),
  })
  .meta({ id: 'Award' });

export const staffAwardSchema = z
  .object({ ...awardFields, studentId: idSchema, externalId: z.string() })
  .meta({ id: 'StaffAward' });

export const newAwardSchema = z.object({
  externalId: externalIdSchema.describe("A repeat returns the student's existing award"),
  kind: awardKindSchema,
  note: createTextSchema(500),
  awardedBy: nameSchema,
  awardedAt: instantSchema.optional().describe('The current time when omitted or in the future'),
});

export const awardQuerySchema = nestedPageQuerySchema.extend({ studentId: idSchema.optional() });

export type NewAward = z.output<typeof newAwardSchema>;
export type AwardQuery = z.output<typeof awardQuerySchema>;
