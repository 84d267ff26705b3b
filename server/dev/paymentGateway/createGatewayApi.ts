import express, { type Response, Router } from 'express';
import type { PaymentRequest, RefundRequest } from '../../src/integrations/paymentGateway.js';
import type { CheckoutRecord, GatewayLedger } from './GatewayLedger.js';

/**
 * `unavailable` refuses a request before it takes effect. After it has taken effect,
 * `drop_response` closes the connection and `hang` never answers.
 */
export type GatewayFault = 'unavailable' | 'drop_response' | 'hang';

interface GatewayApiOptions {
  ledger: GatewayLedger;
  apiKey: string;
  getCheckoutUrl: (id: string) => string;
  getFault: () => GatewayFault | null;
}

const COLLECTIONS = [
  ['payment', 'payments'],
  ['card_setup', 'card-setups'],
] as const;

/** The contract in docs/payment-gateway.md. */
export function createGatewayApi({ ledger, apiKey, getCheckoutUrl, getFault }: GatewayApiOptions) {
  function sendResult(response: Response, body: object): void {
    if (getFault() === 'drop_response') {
      response.destroy();
    } else if (getFault() !== 'hang') {
      response.json(body);
    }
  }

  function sendCheckout(response: Response, { id, reference, status, card }: CheckoutRecord) {
    const checkoutUrl = status === 'awaiting_payer' ? getCheckoutUrl(id) : null;
    sendResult(response, { reference, status, card, checkoutUrl });
  }

  const router = Router();
  router.use(express.json(), (request, response, next) => {
    if (request.get('Authorization') !== `Bearer ${apiKey}`) {
      response.sendStatus(401);
    } else if (getFault() === 'unavailable') {
      response.sendStatus(503);
    } else {
      next();
    }
  });

  for (const [type, collection] of COLLECTIONS) {
    router.put(`/${collection}/:id`, ({ params, body }, response) =>
      sendCheckout(response, ledger.createCheckout(type, params.id, body as PaymentRequest)),
    );
    router.post(`/${collection}/:id/cancel`, ({ params }, response) =>
      sendCheckout(response, ledger.cancelCheckout(type, params.id)),
    );
    router.get(`/${collection}/:id`, ({ params }, response) => {
      const record = ledger.checkouts.get(params.id);
      if (record) {
        sendCheckout(response, record);
      } else {
        response.sendStatus(404);
      }
    });
  }
  router.put('/refunds/:id', ({ params, body }, response) =>
    sendResult(response, ledger.createRefund(params.id, body as RefundRequest)),
  );
  router.delete('/cards/:reference', ({ params }, response) => {
    ledger.deletedCardReferences.add(params.reference);
    sendResult(response, {});
  });
  return router;
}
