import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import {
  assessmentQuerySchema,
  assessmentScheduleSchema,
  staffAssessmentSchema,
} from '../../models/schemas/progress.js';
import {
  completeAssessment,
  listAssessments,
  scheduleAssessment,
} from '../../services/progress/assessments.js';
import { defineRoute } from '../defineRoute.js';

const assessmentParamsSchema = z.object({ assessmentId: idSchema });

export const staffAssessmentRoutes = [
  defineRoute(
    {
      operationId: 'listAssessments',
      summary: 'List assessment requests',
      method: 'get',
      path: '/v1/staff/assessments',
      access: 'staff',
      query: assessmentQuerySchema,
      response: createPageSchema(staffAssessmentSchema),
    },
    ({ context, actor, query }) => listAssessments(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'scheduleAssessment',
      summary: "Set or change an assessment's time and venue",
      method: 'put',
      path: '/v1/staff/assessments/{assessmentId}/schedule',
      access: 'staff',
      params: assessmentParamsSchema,
      body: assessmentScheduleSchema,
      response: staffAssessmentSchema,
      errors: ['assessment_done'],
    },
    ({ context, actor, params, body }) =>
      scheduleAssessment(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'completeAssessment',
      summary: "Record an assessment's result, which becomes the student's level",
      method: 'put',
      path: '/v1/staff/assessments/{assessmentId}/result',
      access: 'staff',
      params: assessmentParamsSchema,
      body: z.object({ levelId: idSchema }),
      response: staffAssessmentSchema,
      errors: ['assessment_done', 'level_mismatch'],
    },
    ({ context, actor, params, body }) =>
      completeAssessment(context, actor, { ...params, ...body }),
  ),
];
