import { deletionStatusSchema } from '../../models/schemas/accounts.js';
import { deleteLogin } from '../../services/deletion/deleteLogin.js';
import {
  getDeletionStatus,
  requestDeletion,
  withdrawDeletionRequest,
} from '../../services/deletion/deletionRequests.js';
import { leaveAccount } from '../../services/deletion/leaveAccount.js';
import { defineRoute } from '../defineRoute.js';

export const deletionRoutes = [
  defineRoute(
    {
      operationId: 'getDeletionStatus',
      summary: 'Get the time at which the account will be erased, if any',
      method: 'get',
      path: '/v1/deletion-request',
      access: 'holder',
      response: deletionStatusSchema,
    },
    ({ context, actor }) => getDeletionStatus(context.db, actor.accountId),
  ),
  defineRoute(
    {
      operationId: 'requestDeletion',
      summary: 'Request deletion of the account',
      method: 'post',
      path: '/v1/deletion-request',
      access: 'holder',
      response: deletionStatusSchema,
    },
    ({ context, actor }) => requestDeletion(context, actor),
  ),
  defineRoute(
    {
      operationId: 'withdrawDeletionRequest',
      summary: 'Keep the account',
      method: 'delete',
      path: '/v1/deletion-request',
      access: 'holder',
      response: deletionStatusSchema,
    },
    ({ context, actor }) => withdrawDeletionRequest(context, actor),
  ),
  defineRoute(
    {
      operationId: 'leaveAccount',
      summary: "End a relative's own membership, and delete the user if it was their last",
      method: 'delete',
      path: '/v1/membership',
      access: 'member',
      errors: ['relative_required'],
    },
    ({ context, actor }) => leaveAccount(context, actor),
  ),
  defineRoute(
    {
      operationId: 'deleteLogin',
      summary: 'Delete a user who has no membership',
      method: 'delete',
      path: '/v1/profile',
      access: 'user',
      errors: ['user_has_memberships'],
    },
    ({ context, actor }) => deleteLogin(context, actor),
  ),
];
