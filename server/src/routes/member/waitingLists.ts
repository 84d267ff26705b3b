import {
  entryParamsSchema,
  studentClassSchema,
  waitingListEntrySchema,
} from '../../models/schemas/waitingLists.js';
import { declineRenewal } from '../../services/renewals/declineRenewal.js';
import { joinWaitingList, leaveWaitingList } from '../../services/waitingLists/memberEntries.js';
import { defineRoute } from '../defineRoute.js';

export const waitingListRoutes = [
  defineRoute(
    {
      operationId: 'joinWaitingList',
      summary: 'Join the waiting list of a full class. Home lists the entries',
      method: 'post',
      path: '/v1/waiting-list-entries',
      access: 'holder',
      body: studentClassSchema,
      response: waitingListEntrySchema,
      errors: [
        'class_not_full',
        'level_mismatch',
        'already_booked',
        'session_overlap',
        'booking_closed',
        'booking_type_unavailable',
      ],
    },
    ({ context, actor, body }) => joinWaitingList(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'leaveWaitingList',
      summary: 'Leave a waiting list, or decline its offer',
      method: 'delete',
      path: '/v1/waiting-list-entries/{entryId}',
      access: 'holder',
      params: entryParamsSchema,
    },
    ({ context, actor, params }) => leaveWaitingList(context, actor, params.entryId),
  ),
  defineRoute(
    {
      operationId: 'declineRenewal',
      summary: "Decline a student's spot in next term's class",
      method: 'post',
      path: '/v1/declined-renewals',
      access: 'holder',
      body: studentClassSchema,
    },
    ({ context, actor, body }) => declineRenewal(context, actor, body),
  ),
];
