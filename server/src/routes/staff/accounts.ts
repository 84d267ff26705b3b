import { z } from 'zod';
import {
  accountInputSchema,
  accountQuerySchema,
  staffAccountSchema,
  staffDeletionRequestSchema,
} from '../../models/schemas/accounts.js';
import { idSchema } from '../../models/schemas/common.js';
import { createPageSchema, pageQuerySchema } from '../../models/schemas/paging.js';
import { relativeSchema } from '../../models/schemas/relatives.js';
import { externalIdParamsSchema } from '../../models/schemas/timetable.js';
import { inviteHolder } from '../../services/accounts/inviteHolder.js';
import { getAccount, listAccounts } from '../../services/accounts/listAccounts.js';
import { upsertAccount } from '../../services/accounts/upsertAccount.js';
import { listDeletionRequests } from '../../services/deletion/listDeletionRequests.js';
import { listRelatives } from '../../services/relatives/listRelatives.js';
import { defineRoute } from '../defineRoute.js';

const accountParamsSchema = z.object({ accountId: idSchema });

export const staffAccountRoutes = [
  defineRoute(
    {
      operationId: 'upsertAccount',
      summary: 'Create or update an account with its students. No email is sent',
      method: 'put',
      path: '/v1/staff/accounts/external/{externalId}',
      access: 'staff',
      params: externalIdParamsSchema,
      body: accountInputSchema,
      response: staffAccountSchema,
      errors: ['account_conflict', 'account_erased', 'student_limit_reached'],
    },
    ({ context, actor, params, body }) =>
      upsertAccount(context, actor.centre, params.externalId, body),
  ),
  defineRoute(
    {
      operationId: 'listAccounts',
      summary: 'List accounts with their students and balances',
      method: 'get',
      path: '/v1/staff/accounts',
      access: 'staff',
      query: accountQuerySchema,
      response: createPageSchema(staffAccountSchema),
    },
    ({ context, actor, query }) => listAccounts(context, actor.centre, query),
  ),
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Get one account',
      method: 'get',
      path: '/v1/staff/accounts/{accountId}',
      access: 'staff',
      params: accountParamsSchema,
      response: staffAccountSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) =>
      getAccount(context.db, actor.centre, params.accountId, context.clock.now()),
  ),
  defineRoute(
    {
      operationId: 'listAccountRelatives',
      summary: "List the relatives whom an account's holder has invited",
      method: 'get',
      path: '/v1/staff/accounts/{accountId}/relatives',
      access: 'staff',
      params: accountParamsSchema,
      response: z.array(relativeSchema),
      errors: ['not_found'],
    },
    async ({ context: { db, clock }, actor, params }) => {
      const account = await getAccount(db, actor.centre, params.accountId, clock.now());
      return listRelatives(db, account.id, clock.now());
    },
  ),
  defineRoute(
    {
      operationId: 'inviteHolder',
      summary: "Email the account's holder an invitation, and void any earlier one",
      method: 'post',
      path: '/v1/staff/accounts/{accountId}/invitation',
      access: 'staff',
      params: accountParamsSchema,
      response: staffAccountSchema,
      errors: ['not_found', 'membership_already_active', 'account_erased'],
    },
    ({ context, actor, params }) => inviteHolder(context, actor.centre, params.accountId),
  ),
  defineRoute(
    {
      operationId: 'listDeletionRequests',
      summary: 'List pending and completed deletion requests',
      method: 'get',
      path: '/v1/staff/deletion-requests',
      access: 'staff',
      query: pageQuerySchema,
      response: createPageSchema(staffDeletionRequestSchema),
    },
    ({ context, actor, query }) => listDeletionRequests(context, actor.centre, query),
  ),
];
