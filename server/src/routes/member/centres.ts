import { z } from 'zod';
import { centreSchema } from '../../models/schemas/centres.js';
import { createTextSchema } from '../../models/schemas/common.js';
import { getCentreByCode } from '../../services/centres/getCentreByCode.js';
import { searchCentres } from '../../services/centres/searchCentres.js';
import { defineRoute } from '../defineRoute.js';

export const centreRoutes = [
  defineRoute(
    {
      operationId: 'searchCentres',
      summary: 'Search centres by name',
      method: 'get',
      path: '/v1/centres',
      access: 'public',
      query: z.object({ search: createTextSchema(100, 2) }),
      response: z.array(centreSchema),
    },
    ({ context, query }) => searchCentres(context, query.search),
  ),
  defineRoute(
    {
      operationId: 'getCentreByCode',
      summary: "Resolve the code in a centre's QR poster",
      method: 'get',
      path: '/v1/centre-codes/{code}',
      access: 'public',
      params: z.object({ code: createTextSchema(100) }),
      response: centreSchema,
      errors: ['centre_code_unknown'],
    },
    ({ context, params }) => getCentreByCode(context, params.code),
  ),
];
