import { z } from 'zod';
import {
  newRelativeSchema,
  relativeParamsSchema,
  relativeSchema,
  sharingSchema,
} from '../../models/schemas/relatives.js';
import { inviteRelative, resendInvitation } from '../../services/relatives/inviteRelative.js';
import { listRelatives } from '../../services/relatives/listRelatives.js';
import { revokeRelative } from '../../services/relatives/revokeRelative.js';
import { shareStudents } from '../../services/relatives/shareStudents.js';
import { defineRoute } from '../defineRoute.js';

export const relativeRoutes = [
  defineRoute(
    {
      operationId: 'listRelatives',
      summary: 'List invited and active relatives',
      method: 'get',
      path: '/v1/relatives',
      access: 'holder',
      response: z.array(relativeSchema),
    },
    ({ context, actor }) => listRelatives(context.db, actor.accountId, context.clock.now()),
  ),
  defineRoute(
    {
      operationId: 'inviteRelative',
      summary: 'Email an invitation to view the chosen students',
      method: 'post',
      path: '/v1/relatives',
      access: 'holder',
      body: newRelativeSchema,
      response: relativeSchema,
      errors: [
        'not_found',
        'relative_already_added',
        'relative_limit_reached',
        'invitation_limit_reached',
      ],
    },
    ({ context, actor, body }) => inviteRelative(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'resendInvitation',
      summary: 'Email a new invitation and void the earlier one',
      method: 'post',
      path: '/v1/relatives/{relativeId}/invitation',
      access: 'holder',
      params: relativeParamsSchema,
      response: relativeSchema,
      errors: ['not_found', 'membership_already_active', 'invitation_limit_reached'],
    },
    ({ context, actor, params }) => resendInvitation(context, actor, params.relativeId),
  ),
  defineRoute(
    {
      operationId: 'shareStudents',
      summary: 'Replace the students that a relative sees',
      method: 'put',
      path: '/v1/relatives/{relativeId}/students',
      access: 'holder',
      params: relativeParamsSchema,
      body: sharingSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params, body }) =>
      shareStudents(context, actor, params.relativeId, body.studentIds),
  ),
  defineRoute(
    {
      operationId: 'revokeRelative',
      summary: "End a relative's access or invitation",
      method: 'delete',
      path: '/v1/relatives/{relativeId}',
      access: 'holder',
      params: relativeParamsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => revokeRelative(context, actor, params.relativeId),
  ),
];
