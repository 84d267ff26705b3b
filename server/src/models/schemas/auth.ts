import { z } from 'zod';
import { membershipRole } from '../tables/accounts.js';
import { centreSchema } from './centres.js';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  storableTextSchema,
} from './common.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = storableTextSchema.max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);
export const currentPasswordSchema = passwordSchema.min(1);
export const secretTokenSchema = createTextSchema(200);

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const personalDetailsSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  phone: phoneSchema,
});

const newUserSchema = personalDetailsSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export const registrationSchema = newUserSchema.extend({ centreId: idSchema });

export const passwordResetSchema = z.object({
  token: secretTokenSchema,
  password: newPasswordSchema,
});

export const emailChangeSchema = z.object({
  email: emailSchema,
  currentPassword: currentPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    pendingEmail: z.string().nullable().describe('Replaces `email` once it is confirmed'),
    firstName: z.string(),
    lastName: z.string(),
    phone: z.string(),
  })
  .meta({ id: 'User' });

const membershipSchema = z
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

export const authResponseSchema = z
  .object({ tokens: tokenPairSchema, profile: profileSchema })
  .meta({ id: 'AuthResponse' });

export type Credentials = z.output<typeof credentialsSchema>;
export type PersonalDetails = z.output<typeof personalDetailsSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type Registration = z.output<typeof registrationSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type EmailChange = z.output<typeof emailChangeSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type TokenPair = z.output<typeof tokenPairSchema>;
export type Profile = z.output<typeof profileSchema>;
export type AuthResponse = z.output<typeof authResponseSchema>;
