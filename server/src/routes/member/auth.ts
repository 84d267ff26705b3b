import { z } from 'zod';
import {
  authResponseSchema,
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  secretTokenSchema,
  tokenPairSchema,
} from '../../models/schemas/auth.js';
import { emailSchema } from '../../models/schemas/common.js';
import { resetPasswordAndSignIn } from '../../services/auth/passwordReset.js';
import { consumeRateLimit } from '../../services/auth/rateLimits.js';
import { refreshAuthSession } from '../../services/auth/refreshAuthSession.js';
import { registerUser } from '../../services/auth/registerUser.js';
import { requestLink } from '../../services/auth/requestedLinks.js';
import { signIn } from '../../services/auth/signIn.js';
import { signOut } from '../../services/auth/signOut.js';
import { defineRoute } from '../defineRoute.js';

const refreshTokenBodySchema = z.object({ refreshToken: secretTokenSchema });

export const authRoutes = [
  defineRoute(
    {
      operationId: 'register',
      summary: 'Create a user with an account at a centre, and sign in',
      method: 'post',
      path: '/v1/auth/register',
      access: 'public',
      body: registrationSchema,
      response: authResponseSchema,
      errors: ['email_taken', 'rate_limited'],
    },
    async ({ context, clientAddress, body }) => {
      await consumeRateLimit(context, 'clientAddress', clientAddress);
      return registerUser(context, body);
    },
  ),
  defineRoute(
    {
      operationId: 'signIn',
      summary: 'Sign in with email and password',
      method: 'post',
      path: '/v1/auth/sign-in',
      access: 'public',
      body: credentialsSchema,
      response: authResponseSchema,
      errors: ['credentials_incorrect', 'rate_limited'],
    },
    async ({ context, clientAddress, body }) => {
      await consumeRateLimit(context, 'clientAddress', clientAddress);
      return signIn(context, body);
    },
  ),
  defineRoute(
    {
      operationId: 'refreshTokens',
      summary: 'Exchange a refresh token for a new token pair',
      method: 'post',
      path: '/v1/auth/refresh',
      access: 'public',
      body: refreshTokenBodySchema,
      response: tokenPairSchema,
      errors: ['unauthenticated'],
    },
    ({ context, body }) => refreshAuthSession(context, body.refreshToken),
  ),
  defineRoute(
    {
      operationId: 'signOut',
      summary: "End a refresh token's auth session",
      method: 'post',
      path: '/v1/auth/sign-out',
      access: 'public',
      body: refreshTokenBodySchema,
    },
    ({ context, body }) => signOut(context, body.refreshToken),
  ),
  defineRoute(
    {
      operationId: 'requestPasswordReset',
      summary: 'Email a reset link, if a user has the address',
      method: 'post',
      path: '/v1/auth/forgot-password',
      access: 'public',
      body: z.object({ email: emailSchema }),
      errors: ['rate_limited'],
    },
    async ({ context, clientAddress, body }) => {
      await consumeRateLimit(context, 'clientAddress', clientAddress);
      return requestLink(context, { purpose: 'reset_password', email: body.email });
    },
  ),
  defineRoute(
    {
      operationId: 'resetPassword',
      summary: 'Set a password with an emailed token, end other auth sessions, and sign in',
      method: 'post',
      path: '/v1/auth/reset-password',
      access: 'public',
      body: passwordResetSchema,
      response: authResponseSchema,
      errors: ['link_invalid', 'rate_limited'],
    },
    async ({ context, clientAddress, body }) => {
      await consumeRateLimit(context, 'clientAddress', clientAddress);
      return resetPasswordAndSignIn(context, body);
    },
  ),
];
