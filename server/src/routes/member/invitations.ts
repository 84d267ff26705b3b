import { z } from 'zod';
import type { ErrorCode } from '../../models/errorCodes.js';
import { secretTokenSchema } from '../../models/schemas/auth.js';
import {
  acceptedInvitationSchema,
  invitationAcceptanceSchema,
  invitationPreviewSchema,
} from '../../models/schemas/invitations.js';
import { acceptInvitation } from '../../services/invitations/acceptInvitation.js';
import { previewInvitation } from '../../services/invitations/previewInvitation.js';
import { defineRoute } from '../defineRoute.js';

const LINK_ERRORS: ErrorCode[] = [
  'link_invalid',
  'invitation_expired',
  'invitation_used',
  'invitation_replaced',
  'invitation_revoked',
];

export const invitationRoutes = [
  defineRoute(
    {
      operationId: 'previewInvitation',
      summary: "Read what an invitation's token grants, without using it",
      method: 'post',
      path: '/v1/invitations/preview',
      access: 'public',
      body: z.object({ token: secretTokenSchema }),
      response: invitationPreviewSchema,
      errors: LINK_ERRORS,
    },
    ({ context, body }) => previewInvitation(context, body.token),
  ),
  defineRoute(
    {
      operationId: 'acceptInvitation',
      summary: 'Accept an invitation and sign in as the invited email',
      method: 'post',
      path: '/v1/invitations/accept',
      access: 'public',
      body: invitationAcceptanceSchema,
      response: acceptedInvitationSchema,
      errors: [
        ...LINK_ERRORS,
        'password_incorrect',
        'account_conflict',
        'membership_already_active',
      ],
    },
    ({ context, body }) => acceptInvitation(context, body),
  ),
];
