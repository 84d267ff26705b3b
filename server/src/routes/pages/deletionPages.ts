import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { emailSchema } from '../../models/schemas/common.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import {
  confirmDeletionPage,
  createDeletionRequestPage,
  deletionLinkSentPage,
  deletionRequestedPage,
  loginDeletedPage,
} from '../../pages/deletionPages.js';
import { consumeRateLimit } from '../../services/auth/rateLimits.js';
import { requestLink } from '../../services/auth/requestedLinks.js';
import type { Context } from '../../services/context.js';
import {
  assertDeletionTokenValid,
  confirmDeletion,
} from '../../services/deletion/deletionByEmail.js';
import { getLinkToken, sendPage } from './pageRequests.js';

const requestFormSchema = z.object({ email: z.string() });

export function createDeletionPageRouter(context: Context): Router {
  const router = Router();

  router.get('/delete-account', (_request, response) =>
    sendPage(response, createDeletionRequestPage()),
  );

  router.post('/delete-account', urlencoded(), async (request, response) => {
    const value = parseInput(requestFormSchema, request.body, 'form').email;
    const email = emailSchema.safeParse(value);
    if (!email.success) {
      sendPage(
        response,
        createDeletionRequestPage({
          value,
          error: 'Enter an email address, like name@example.com.',
        }),
        400,
      );
      return;
    }
    await consumeRateLimit(context, 'clientAddress', request.ip ?? '');
    await requestLink(context, { purpose: 'delete_account', email: email.data });
    sendPage(response, deletionLinkSentPage);
  });

  router.get('/confirm-deletion', async (request, response) => {
    await assertDeletionTokenValid(context, getLinkToken(request));
    sendPage(response, confirmDeletionPage);
  });

  router.post('/confirm-deletion', async (request, response) => {
    const { isHolder } = await confirmDeletion(context, getLinkToken(request));
    sendPage(response, isHolder ? deletionRequestedPage : loginDeletedPage);
  });

  return router;
}
