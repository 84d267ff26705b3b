import { z } from 'zod';
import { profileSchema } from '../../models/schemas/auth.js';
import { idSchema } from '../../models/schemas/common.js';
import { getProfile } from '../../services/auth/getProfile.js';
import { joinCentre } from '../../services/auth/joinCentre.js';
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
];
