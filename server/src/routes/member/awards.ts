import { z } from 'zod';
import { awardSchema } from '../../models/schemas/awards.js';
import { idSchema } from '../../models/schemas/common.js';
import { listAwards, markAwardSeen } from '../../services/awards/memberAwards.js';
import { defineRoute } from '../defineRoute.js';

export const awardRoutes = [
  defineRoute(
    {
      operationId: 'listAwards',
      summary: 'List the awards of every visible student, newest first',
      method: 'get',
      path: '/v1/awards',
      access: 'member',
      response: z.array(awardSchema),
    },
    ({ context, actor }) => listAwards(context, actor),
  ),
  defineRoute(
    {
      operationId: 'markAwardSeen',
      summary: 'Mark an award as seen by this user',
      method: 'put',
      path: '/v1/awards/{awardId}/seen',
      access: 'member',
      params: z.object({ awardId: idSchema }),
    },
    ({ context, actor, params }) => markAwardSeen(context, actor, params.awardId),
  ),
];
