import { z } from 'zod';
import { idSchema } from '../../models/schemas/common.js';
import {
  creditParamsSchema,
  creditSchema,
  makeupOptionsSchema,
} from '../../models/schemas/credits.js';
import { bookMakeup } from '../../services/credits/bookMakeup.js';
import { listCredits } from '../../services/credits/listCredits.js';
import { listMakeupOptions } from '../../services/credits/listMakeupOptions.js';
import { setSpotAlert } from '../../services/credits/spotAlerts.js';
import { defineRoute } from '../defineRoute.js';

export const creditRoutes = [
  defineRoute(
    {
      operationId: 'listCredits',
      summary: "List the account's make-up credits in order of expiry",
      method: 'get',
      path: '/v1/credits',
      access: 'holder',
      response: z.array(creditSchema),
    },
    ({ context, actor }) => listCredits(context, actor),
  ),
  defineRoute(
    {
      operationId: 'listMakeupOptions',
      summary: 'List every session that a credit can book',
      method: 'get',
      path: '/v1/credits/{creditId}/makeup-options',
      access: 'holder',
      params: creditParamsSchema,
      response: makeupOptionsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => listMakeupOptions(context, actor, params.creditId),
  ),
  defineRoute(
    {
      operationId: 'bookMakeup',
      summary: 'Book a make-up and return the credit that it spent. A retry spends no other',
      method: 'post',
      path: '/v1/credits/{creditId}/makeup',
      access: 'holder',
      params: creditParamsSchema,
      body: z.object({ sessionId: idSchema }),
      response: creditSchema,
      errors: [
        'not_found',
        'credit_used',
        'credit_expired',
        'session_cancelled',
        'session_started',
        'level_mismatch',
        'account_overdue',
        'already_booked',
        'session_overlap',
        'class_full',
      ],
    },
    ({ context, actor, params, body }) => bookMakeup(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'enableSpotAlert',
      summary: 'Ask for one notification when a session that the credit can book has space',
      method: 'put',
      path: '/v1/credits/{creditId}/spot-alert',
      access: 'holder',
      params: creditParamsSchema,
      errors: ['not_found', 'credit_used', 'credit_expired'],
    },
    ({ context, actor, params }) => setSpotAlert(context, actor, { ...params, isEnabled: true }),
  ),
  defineRoute(
    {
      operationId: 'disableSpotAlert',
      summary: "Turn off a credit's spot alert",
      method: 'delete',
      path: '/v1/credits/{creditId}/spot-alert',
      access: 'holder',
      params: creditParamsSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => setSpotAlert(context, actor, { ...params, isEnabled: false }),
  ),
];
