import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import { levelCheckSchema } from '../../models/schemas/levels.js';
import { studentProgressSchema } from '../../models/schemas/progress.js';
import { checkLevel } from '../../services/progress/checkLevel.js';
import { listProgress } from '../../services/progress/readProgress.js';
import { defineRoute } from '../defineRoute.js';

export const progressRoutes = [
  defineRoute(
    {
      operationId: 'listProgress',
      summary: 'List the progress of every visible student',
      method: 'get',
      path: '/v1/progress',
      access: 'member',
      response: z.array(studentProgressSchema),
    },
    ({ context, actor }) => listProgress(context, actor),
  ),
  defineRoute(
    {
      operationId: 'checkLevel',
      summary: "Get a student's level for a program, or request an assessment if they have none",
      method: 'post',
      path: '/v1/level-checks',
      access: 'holder',
      body: z.object({ studentId: idSchema, programId: idSchema }),
      response: levelCheckSchema,
    },
    ({ context, actor, body }) => checkLevel(context, actor, body),
  ),
];
