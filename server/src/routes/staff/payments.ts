import { z } from 'zod';
import { paymentSchema, refundSchema } from '../../models/schemas/billing.js';
import { idSchema } from '../../models/schemas/common.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import {
  receptionPaymentInputSchema,
  refundInputSchema,
  transferQuerySchema,
} from '../../models/schemas/staffBilling.js';
import {
  listCentrePayments,
  recordReceptionPayment,
} from '../../services/payments/staffPayments.js';
import {
  completeRefund,
  listCentreRefunds,
  refundInvoice,
} from '../../services/payments/staffRefunds.js';
import { defineRoute } from '../defineRoute.js';

export const staffPaymentRoutes = [
  defineRoute(
    {
      operationId: 'listCentrePayments',
      summary: 'List payments',
      method: 'get',
      path: '/v1/staff/payments',
      access: 'staff',
      query: transferQuerySchema,
      response: createPageSchema(paymentSchema),
    },
    ({ context, actor, query }) => listCentrePayments(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'recordReceptionPayment',
      summary: 'Record a payment taken at reception',
      method: 'post',
      path: '/v1/staff/payments',
      access: 'staff',
      body: receptionPaymentInputSchema,
      response: paymentSchema,
      errors: ['invoice_not_payable', 'price_changed', 'idempotency_key_reused'],
    },
    ({ context, actor, body }) => recordReceptionPayment(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'listCentreRefunds',
      summary: 'List refunds',
      method: 'get',
      path: '/v1/staff/refunds',
      access: 'staff',
      query: transferQuerySchema,
      response: createPageSchema(refundSchema),
    },
    ({ context, actor, query }) => listCentreRefunds(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'refundInvoice',
      summary: 'Refund part or all of a paid invoice',
      method: 'post',
      path: '/v1/staff/refunds',
      access: 'staff',
      body: refundInputSchema,
      response: refundSchema,
      errors: ['refund_exceeds_payment', 'idempotency_key_reused'],
    },
    ({ context, actor, body }) => refundInvoice(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'completeRefund',
      summary: 'Record that a refund was paid by hand',
      method: 'post',
      path: '/v1/staff/refunds/{refundId}/complete',
      access: 'staff',
      params: z.object({ refundId: idSchema }),
      response: refundSchema,
      errors: ['refund_in_progress'],
    },
    ({ context, actor, params }) => completeRefund(context, actor, params.refundId),
  ),
];
