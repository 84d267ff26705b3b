import { readFileSync } from 'node:fs';
import express, { Router } from 'express';
import Handlebars from 'handlebars';
import { formatAmount } from '../../src/rules/money.js';
import type { GatewayLedger } from './GatewayLedger.js';
import { findTestCard, TEST_CARDS } from './testCards.js';

const renderPage = Handlebars.compile(
  readFileSync(new URL('hostedPage.hbs', import.meta.url), 'utf8'),
);

interface CheckoutForm {
  cardId?: string;
  saveCard?: string;
  cancel?: string;
}

export function createHostedPage(ledger: GatewayLedger): Router {
  const router = Router();
  router.get('/:id', ({ params }, response) => {
    const record = ledger.checkouts.get(params.id);
    const { amount, currency } = record?.request ?? {};
    response.status(record ? 200 : 404).send(
      renderPage({
        ...record?.request,
        isOpen: record?.status === 'awaiting_payer',
        price: amount && currency && formatAmount(amount, currency),
        cards: TEST_CARDS,
      }),
    );
  });

  router.post('/:id', express.urlencoded(), ({ params, body }, response) => {
    const record = ledger.checkouts.get(params.id);
    if (!record?.request) {
      response.status(404).send(renderPage({}));
      return;
    }
    const form = (body ?? {}) as CheckoutForm;
    const card = form.cancel ? undefined : findTestCard(form.cardId);
    ledger.submitCheckout(record, card, record.type === 'card_setup' || Boolean(form.saveCard));
    response.redirect(303, record.request.returnUrl);
  });
  return router;
}
