import { z } from 'zod';
import { activity } from '../tables/pathways.js';
import { createTextSchema, externalIdSchema, idSchema, nameSchema } from './common.js';

function createOrderedListSchema<Item extends z.ZodType<{ externalId: string }>>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .max(100)
    .refine(
      (items) => new Set(items.map((item) => item.externalId)).size === items.length,
      'Each externalId must be unique in the list',
    );
}

const skillInputSchema = z.object({ externalId: externalIdSchema, name: createTextSchema(200) });

const levelInputSchema = z.object({
  externalId: externalIdSchema,
  name: nameSchema,
  skills: createOrderedListSchema(skillInputSchema),
});

export const pathwayInputSchema = z.object({
  name: nameSchema,
  levels: createOrderedListSchema(levelInputSchema).min(1).describe('Lowest level first'),
});

export type PathwayInput = z.output<typeof pathwayInputSchema>;

const publishedFields = { id: idSchema, externalId: z.string(), name: z.string() };

export const staffPathwaySchema = z
  .object({
    ...publishedFields,
    levels: z.array(z.object({ ...publishedFields, skills: z.array(z.object(publishedFields)) })),
  })
  .meta({ id: 'StaffPathway' });

export type StaffPathway = z.output<typeof staffPathwaySchema>;

export const activitySchema = z.enum(activity.enumValues).meta({ id: 'Activity' });

export const programInputSchema = z.object({
  name: nameSchema,
  activity: activitySchema,
  pathwayId: idSchema,
});

export type ProgramInput = z.output<typeof programInputSchema>;

export const staffProgramSchema = z
  .object({ ...publishedFields, activity: activitySchema, pathwayId: idSchema })
  .meta({ id: 'StaffProgram' });

export type StaffProgram = z.output<typeof staffProgramSchema>;
