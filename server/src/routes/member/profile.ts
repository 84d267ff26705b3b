import { z } from 'zod';
import {
  emailChangeSchema,
  passwordChangeSchema,
  personalDetailsSchema,
  profileSchema,
} from '../../models/schemas/auth.js';
import { idSchema } from '../../models/schemas/common.js';
import { cancelEmailChange, requestEmailChange } from '../../services/auth/changeEmail.js';
import { changePassword } from '../../services/auth/changePassword.js';
import { getProfile } from '../../services/auth/getProfile.js';
import { joinCentre } from '../../services/auth/joinCentre.js';
import { resendConfirmationEmail } from '../../services/auth/sendConfirmationEmail.js';
import { updatePersonalDetails } from '../../services/auth/updatePersonalDetails.js';
import { defineRoute } from '../defineRoute.js';

export const profileRoutes = [
  defineRoute(
    {
      operationId: 'getProfile',
      summary: 'Get the signed-in user and their active memberships',
      method: 'get',
      path: '/v1/profile',
      access: 'user',
      response: profileSchema,
    },
    ({ context, actor }) => getProfile(context.db, actor.userId),
  ),
  defineRoute(
    {
      operationId: 'joinCentre',
      summary: 'Open an account at a centre, unless the user already holds one there',
      method: 'post',
      path: '/v1/profile/memberships',
      access: 'user',
      body: z.object({ centreId: idSchema }),
      response: profileSchema,
    },
    ({ context, actor, body }) => joinCentre(context, actor, body.centreId),
  ),
  defineRoute(
    {
      operationId: 'updatePersonalDetails',
      summary: "Change the user's name and phone number",
      method: 'put',
      path: '/v1/profile/details',
      access: 'user',
      body: personalDetailsSchema,
      response: profileSchema,
    },
    ({ context, actor, body }) => updatePersonalDetails(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'changePassword',
      summary: "Change the password and end the user's other auth sessions",
      method: 'put',
      path: '/v1/profile/password',
      access: 'user',
      body: passwordChangeSchema,
      response: profileSchema,
      errors: ['password_incorrect', 'rate_limited'],
    },
    ({ context, actor, body }) => changePassword(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'requestEmailChange',
      summary: 'Send a confirmation link to a new email',
      method: 'put',
      path: '/v1/profile/pending-email',
      access: 'user',
      body: emailChangeSchema,
      response: profileSchema,
      errors: ['password_incorrect', 'email_taken', 'rate_limited'],
    },
    ({ context, actor, body }) => requestEmailChange(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'cancelEmailChange',
      summary: 'Cancel a pending change of email',
      method: 'delete',
      path: '/v1/profile/pending-email',
      access: 'user',
      response: profileSchema,
    },
    ({ context, actor }) => cancelEmailChange(context, actor),
  ),
  defineRoute(
    {
      operationId: 'resendConfirmationEmail',
      summary: 'Send another link to the email that awaits confirmation',
      method: 'post',
      path: '/v1/profile/confirmation-email',
      access: 'user',
      errors: ['rate_limited'],
    },
    ({ context, actor }) => resendConfirmationEmail(context, actor),
  ),
];
