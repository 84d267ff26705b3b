import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import { studentLevelSchema } from '../../models/schemas/levels.js';
import { skillUpdateSchema, studentProgressSchema } from '../../models/schemas/progress.js';
import { studentParamsSchema } from '../../models/schemas/students.js';
import { completeLevel } from '../../services/progress/completeLevel.js';
import { getStudentProgress } from '../../services/progress/readProgress.js';
import { setStudentLevel } from '../../services/progress/setStudentLevel.js';
import { updateSkills } from '../../services/progress/updateSkills.js';
import { defineRoute } from '../defineRoute.js';

const levelParamsSchema = studentParamsSchema.extend({ levelId: idSchema });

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
  defineRoute(
    {
      operationId: 'getStudentProgress',
      summary: "Get a student's levels, skills and open assessment requests",
      method: 'get',
      path: '/v1/staff/students/{studentId}/progress',
      access: 'staff',
      params: studentParamsSchema,
      response: studentProgressSchema,
    },
    ({ context, actor, params }) => getStudentProgress(context, actor, params.studentId),
  ),
  defineRoute(
    {
      operationId: 'updateSkills',
      summary: 'Tick or untick skills of a level',
      method: 'patch',
      path: '/v1/staff/students/{studentId}/levels/{levelId}/skills',
      access: 'staff',
      params: levelParamsSchema,
      body: skillUpdateSchema,
      errors: ['level_mismatch'],
    },
    ({ context, actor, params, body }) => updateSkills(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'completeLevel',
      summary: "Complete a student's current level and move them to the next",
      method: 'put',
      path: '/v1/staff/students/{studentId}/levels/{levelId}/completion',
      access: 'staff',
      params: levelParamsSchema,
      errors: ['level_mismatch'],
    },
    ({ context, actor, params }) => completeLevel(context, actor, params),
  ),
];
