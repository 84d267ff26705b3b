import { z } from 'zod';
import {
  billingOverviewSchema,
  cardSetupSchema,
  invoiceDetailSchema,
  invoicePaymentInputSchema,
  invoiceSchema,
  paymentSchema,
} from '../../models/schemas/billing.js';
import { idSchema } from '../../models/schemas/common.js';
import {
  getBillingOverview,
  getInvoice,
  listInvoices,
  listPayments,
} from '../../services/billing/memberBilling.js';
import { payInvoices } from '../../services/billing/payInvoices.js';
import { getCardSetup, startCardSetup } from '../../services/cards/cardSetups.js';
import { removeSavedCard } from '../../services/cards/savedCards.js';
import { cancelPayment, getPayment } from '../../services/payments/verifyPayment.js';
import { defineRoute } from '../defineRoute.js';

export const billingRoutes = [
  defineRoute(
    {
      operationId: 'getBillingOverview',
      summary: 'Get the balance, the saved card and the pending payments',
      method: 'get',
      path: '/v1/billing',
      access: 'holder',
      response: billingOverviewSchema,
    },
    ({ context, actor }) => getBillingOverview(context, actor),
  ),
  defineRoute(
    {
      operationId: 'listInvoices',
      summary: 'List invoices, newest first',
      method: 'get',
      path: '/v1/invoices',
      access: 'holder',
      response: z.array(invoiceSchema),
    },
    ({ context, actor }) => listInvoices(context, actor),
  ),
  defineRoute(
    {
      operationId: 'getInvoice',
      summary: 'Get an invoice with its payments',
      method: 'get',
      path: '/v1/invoices/{invoiceId}',
      access: 'holder',
      params: z.object({ invoiceId: idSchema }),
      response: invoiceDetailSchema,
    },
    ({ context, actor, params }) => getInvoice(context, actor, params.invoiceId),
  ),
  defineRoute(
    {
      operationId: 'listPayments',
      summary: 'List payments with their refunds, newest first',
      method: 'get',
      path: '/v1/payments',
      access: 'holder',
      response: z.array(paymentSchema),
    },
    ({ context, actor }) => listPayments(context, actor),
  ),
  defineRoute(
    {
      operationId: 'payInvoices',
      summary: 'Pay the overdue invoices, or chosen ones, by card',
      method: 'post',
      path: '/v1/payments',
      access: 'holder',
      body: invoicePaymentInputSchema,
      response: paymentSchema,
      errors: [
        'card_payments_unavailable',
        'invoice_not_payable',
        'payment_in_progress',
        'price_changed',
        'saved_card_unavailable',
        'idempotency_key_reused',
      ],
    },
    ({ context, actor, body }) => payInvoices(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'getPayment',
      summary: 'Get a payment, verifying it with the gateway while it is pending',
      method: 'get',
      path: '/v1/payments/{paymentId}',
      access: 'holder',
      params: z.object({ paymentId: idSchema }),
      response: paymentSchema,
    },
    ({ context, actor, params }) => getPayment(context, actor, params.paymentId),
  ),
  defineRoute(
    {
      operationId: 'cancelPayment',
      summary: 'Cancel a pending payment, unless the gateway has already taken it',
      method: 'post',
      path: '/v1/payments/{paymentId}/cancel',
      access: 'holder',
      params: z.object({ paymentId: idSchema }),
      response: paymentSchema,
      errors: ['payment_in_progress', 'payment_gateway_unavailable'],
    },
    ({ context, actor, params }) => cancelPayment(context, actor, params.paymentId),
  ),
  defineRoute(
    {
      operationId: 'startCardSetup',
      summary: 'Start adding or replacing the saved card on the hosted page',
      method: 'post',
      path: '/v1/card-setups',
      access: 'holder',
      response: cardSetupSchema,
      errors: ['card_payments_unavailable', 'payment_gateway_unavailable'],
    },
    ({ context, actor }) => startCardSetup(context, actor),
  ),
  defineRoute(
    {
      operationId: 'getCardSetup',
      summary: 'Get a card set-up, verifying it with the gateway while it is pending',
      method: 'get',
      path: '/v1/card-setups/{setupId}',
      access: 'holder',
      params: z.object({ setupId: idSchema }),
      response: cardSetupSchema,
    },
    ({ context, actor, params }) => getCardSetup(context, actor, params.setupId),
  ),
  defineRoute(
    {
      operationId: 'removeSavedCard',
      summary: 'Remove the saved card',
      method: 'delete',
      path: '/v1/saved-card',
      access: 'holder',
    },
    ({ context, actor }) => removeSavedCard(context, actor),
  ),
];
