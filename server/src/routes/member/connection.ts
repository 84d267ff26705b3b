import { defineRoute } from '../defineRoute.js';

export const connectionRoutes = [
  defineRoute(
    {
      operationId: 'checkConnection',
      summary: 'Check that the server, the access token and the membership are usable',
      method: 'get',
      path: '/v1/connection',
      access: 'member',
    },
    () => Promise.resolve(),
  ),
];
