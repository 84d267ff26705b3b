import { gatewayEventSchema } from '../models/schemas/billing.js';
import { verifyGatewayRecord } from '../services/payments/reconcilePayments.js';
import { defineRoute } from './defineRoute.js';

export const paymentGatewayRoutes = [
  defineRoute(
    {
      operationId: 'receiveGatewayEvent',
      summary: 'Prompt the server to read the state of a pending record from the gateway',
      method: 'post',
      path: '/v1/payment-gateway/events',
      // The body is never trusted, so it needs no signature.
      access: 'public',
      body: gatewayEventSchema,
    },
    ({ context, body }) => verifyGatewayRecord(context, body),
  ),
];
