import { z } from 'zod';
import { membershipRole } from '../tables/accounts.js';
import { centreSchema } from './centres.js';
import { idSchema } from './common.js';

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    firstName: z.string(),
    lastName: z.string(),
    phone: z.string(),
  })
  .meta({ id: 'User' });

export const membershipSchema = z
  .object({
    id: idSchema,
    role: z.enum(membershipRole.enumValues),
    holderName: z.string().describe('Distinguishes two memberships at one centre'),
    centre: centreSchema,
  })
  .meta({ id: 'Membership' });

export const profileSchema = z
  .object({ user: userSchema, memberships: z.array(membershipSchema) })
  .meta({ id: 'Profile' });
