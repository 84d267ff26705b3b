import { awardQuerySchema, newAwardSchema, staffAwardSchema } from '../../models/schemas/awards.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import { studentParamsSchema } from '../../models/schemas/students.js';
import { grantAward, listCentreAwards } from '../../services/awards/staffAwards.js';
import { defineRoute } from '../defineRoute.js';

export const staffAwardRoutes = [
  defineRoute(
    {
      operationId: 'grantAward',
      summary: 'Grant an award and notify the family',
      method: 'post',
      path: '/v1/staff/students/{studentId}/awards',
      access: 'staff',
      params: studentParamsSchema,
      body: newAwardSchema,
      response: staffAwardSchema,
    },
    ({ context, actor, params, body }) => grantAward(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'listCentreAwards',
      summary: "List the centre's awards",
      method: 'get',
      path: '/v1/staff/awards',
      access: 'staff',
      query: awardQuerySchema,
      response: createPageSchema(staffAwardSchema),
    },
    ({ context, actor, query }) => listCentreAwards(context, actor, query),
  ),
];
