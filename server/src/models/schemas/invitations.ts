import { z } from 'zod';
import { membershipRole } from '../tables/accounts.js';
import {
  authResponseSchema,
  currentPasswordSchema,
  personalDetailsSchema,
  secretTokenSchema,
} from './auth.js';
import { centreSchema } from './centres.js';
import { idSchema } from './common.js';

export const invitationPreviewSchema = z
  .object({
    role: z.enum(membershipRole.enumValues),
    centre: centreSchema,
    holderFirstName: z.string().nullable().describe('Null when the invitee is the holder'),
    studentNames: z.array(z.string()),
    invitee: z.object({
      email: z.string(),
      firstName: z.string(),
      lastName: z.string(),
      phone: z.string(),
    }),
    acceptanceMethod: z
      .enum(['register', 'sign_in', 'set_password'])
      .describe('`set_password` applies to a user whose email was never confirmed'),
  })
  .meta({ id: 'InvitationPreview' });

export const invitationAcceptanceSchema = z.object({
  token: secretTokenSchema,
  password: currentPasswordSchema.describe(
    'The current password for `sign_in`, otherwise a new one',
  ),
  details: personalDetailsSchema.optional().describe('Required except for `sign_in`'),
});

export const acceptedInvitationSchema = authResponseSchema
  .extend({ membershipId: idSchema })
  .meta({ id: 'AcceptedInvitation' });

export type InvitationPreview = z.output<typeof invitationPreviewSchema>;
export type InvitationAcceptance = z.output<typeof invitationAcceptanceSchema>;
