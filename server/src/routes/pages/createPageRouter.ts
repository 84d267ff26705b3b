import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { createErrorHandler } from '../../middleware/handleError.js';
import { createTextSchema } from '../../models/schemas/common.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import {
  createCentrePage,
  createInvitationPage,
  paymentReturnPage,
} from '../../pages/appLinkPages.js';
import { createErrorPage } from '../../pages/errorPages.js';
import { privacyPage } from '../../pages/privacyPage.js';
import { getCentreByCode } from '../../services/centres/getCentreByCode.js';
import type { Context } from '../../services/context.js';
import { previewInvitation } from '../../services/invitations/previewInvitation.js';
import { createCredentialPageRouter } from './credentialPages.js';
import { createDeletionPageRouter } from './deletionPages.js';
import { getLinkToken, sendPage } from './pageRequests.js';

const ASSETS_DIRECTORY = fileURLToPath(new URL('../../../assets', import.meta.url));

const centreCodeSchema = createTextSchema(100);

/** The web pages behind links that open where the app is not installed. */
export function createPageRouter(context: Context): Router {
  const router = Router();
  router.use('/assets', express.static(ASSETS_DIRECTORY, { maxAge: '1d' }));

  router.get('/privacy', (_request, response) => sendPage(response, privacyPage));
  router.get('/payment-return', (_request, response) => sendPage(response, paymentReturnPage));

  router.get('/invitation', async (request, response) => {
    const token = getLinkToken(request);
    sendPage(response, createInvitationPage(await previewInvitation(context, token), token));
  });

  router.get('/c/:code', async (request, response) => {
    const code = parseInput(centreCodeSchema, request.params.code, 'code');
    sendPage(response, createCentrePage(await getCentreByCode(context, code)));
  });

  router.use(createCredentialPageRouter(context));
  router.use(createDeletionPageRouter(context));
  router.use(
    createErrorHandler(context.logger, (response, { code }, status) =>
      sendPage(response, createErrorPage(code), status),
    ),
  );
  return router;
}
