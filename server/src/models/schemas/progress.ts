import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, nameSchema } from './common.js';
import { assessmentSchema, assessmentStatusSchema } from './levels.js';
import { nestedPageQuerySchema } from './nestedPaging.js';
import { studentSchema } from './students.js';

const levelProgressSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    state: z.enum(['done', 'current', 'locked']),
    completedAt: calendarDateSchema.nullable().describe('Null for a level that was skipped'),
    skills: z.array(z.object({ id: idSchema, name: z.string(), isDone: z.boolean() })),
  })
  .meta({ id: 'LevelProgress' });

const pathwayProgressSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    updatedAt: instantSchema,
    levels: z.array(levelProgressSchema),
  })
  .meta({ id: 'PathwayProgress' });

export const studentProgressSchema = z
  .object({
    student: studentSchema,
    pathways: z.array(pathwayProgressSchema).describe('Those in which the student has a level'),
    openAssessments: z.array(
      assessmentSchema.extend({ programName: z.string() }).meta({ id: 'OpenAssessment' }),
    ),
  })
  .meta({ id: 'StudentProgress' });

export const skillUpdateSchema = z.object({
  skillIds: z.array(idSchema).min(1).max(200),
  isDone: z.boolean().default(true),
});

export const staffAssessmentSchema = assessmentSchema
  .extend({
    student: studentSchema,
    programName: z.string(),
    pathwayId: idSchema,
    resultLevelId: idSchema.nullable(),
  })
  .meta({ id: 'StaffAssessment' });

export const assessmentQuerySchema = nestedPageQuerySchema.extend({
  status: assessmentStatusSchema.optional(),
  studentId: idSchema.optional(),
});

export const assessmentScheduleSchema = z.object({ scheduledAt: instantSchema, venue: nameSchema });

export type StudentProgress = z.output<typeof studentProgressSchema>;
export type PathwayProgress = z.output<typeof pathwayProgressSchema>;
export type LevelProgress = z.output<typeof levelProgressSchema>;
export type SkillUpdate = z.output<typeof skillUpdateSchema>;
export type AssessmentQuery = z.output<typeof assessmentQuerySchema>;
export type AssessmentSchedule = z.output<typeof assessmentScheduleSchema>;
