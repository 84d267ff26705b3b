import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { newPasswordSchema } from '../../models/schemas/auth.js';
import {
  confirmEmailPage,
  createEmailConfirmedPage,
  createResetPasswordPage,
  passwordChangedPage,
} from '../../pages/credentialPages.js';
import { confirmEmail } from '../../services/auth/confirmEmail.js';
import { assertResetTokenValid, resetPassword } from '../../services/auth/passwordReset.js';
import type { Context } from '../../services/context.js';
import { getLinkToken, sendPage } from './pageRequests.js';

const resetFormSchema = z.object({ password: newPasswordSchema });

export function createCredentialPageRouter(context: Context): Router {
  const router = Router();

  router.get('/reset-password', async (request, response) => {
    await assertResetTokenValid(context, getLinkToken(request));
    sendPage(response, createResetPasswordPage());
  });

  router.post('/reset-password', urlencoded(), async (request, response) => {
    const form = resetFormSchema.safeParse(request.body);
    if (!form.success) {
      sendPage(response, createResetPasswordPage('Use between 8 and 128 characters.'), 400);
      return;
    }
    await resetPassword(context, { token: getLinkToken(request), password: form.data.password });
    sendPage(response, passwordChangedPage);
  });

  // Mail scanners follow links, so opening one changes nothing until its button is pressed.
  router.get('/confirm-email', (_request, response) => sendPage(response, confirmEmailPage));

  router.post('/confirm-email', async (request, response) => {
    const { email } = await confirmEmail(context, getLinkToken(request));
    sendPage(response, createEmailConfirmedPage(email));
  });

  return router;
}
