import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from './common.js';

export const relativeParamsSchema = z.object({ relativeId: idSchema });

export const sharingSchema = z.object({ studentIds: z.array(idSchema).min(1).max(100) });

export const newRelativeSchema = sharingSchema.extend({ email: emailSchema });

export const relativeSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().nullable().describe('Null until the invitation is accepted'),
    status: z.enum(['invited', 'expired', 'active']),
    invitationExpiresAt: instantSchema.nullable(),
    studentIds: z.array(idSchema),
  })
  .meta({ id: 'Relative' });

export type NewRelative = z.output<typeof newRelativeSchema>;
export type Relative = z.output<typeof relativeSchema>;
