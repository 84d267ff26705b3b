import { z } from 'zod';
import { assessmentStatus } from '../tables/progress.js';
import { idSchema, instantSchema } from './common.js';

export const studentLevelSchema = z
  .object({ id: idSchema, pathwayId: idSchema, name: z.string() })
  .meta({ id: 'StudentLevel' });

export const assessmentStatusSchema = z.enum(assessmentStatus.enumValues);

export const assessmentSchema = z
  .object({
    id: idSchema,
    programId: idSchema,
    status: assessmentStatusSchema,
    scheduledAt: instantSchema.nullable(),
    venue: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Assessment' });

export const levelCheckSchema = z
  .object({ level: studentLevelSchema.nullable(), assessment: assessmentSchema.nullable() })
  .meta({ id: 'LevelCheck', description: 'Exactly one of `level` and `assessment` is set' });
