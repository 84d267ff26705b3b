import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import { studentLevelSchema } from '../../models/schemas/levels.js';
import { setStudentLevel } from '../../services/progress/setStudentLevel.js';
import { defineRoute } from '../defineRoute.js';

const studentParamsSchema = z.object({ studentId: idSchema });

export const staffProgressRoutes = [
  defineRoute(
    {
      operationId: 'setStudentLevel',
      summary: "Set a student's current level in that level's pathway",
      method: 'put',
      path: '/v1/staff/students/{studentId}/level',
      access: 'staff',
      params: studentParamsSchema,
      body: z.object({ levelId: idSchema }),
      response: studentLevelSchema,
    },
    ({ context, actor, params, body }) => setStudentLevel(context, actor, { ...params, ...body }),
  ),
];
