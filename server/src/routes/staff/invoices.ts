import { z } from 'zod';
import { invoiceSchema } from '../../models/schemas/billing.js';
import { idSchema } from '../../models/schemas/common.js';
import { createPageSchema } from '../../models/schemas/paging.js';
import { invoiceQuerySchema, newInvoiceSchema } from '../../models/schemas/staffBilling.js';
import {
  listCentreInvoices,
  raiseInvoice,
  voidInvoice,
} from '../../services/billing/staffInvoices.js';
import { defineRoute } from '../defineRoute.js';

export const staffInvoiceRoutes = [
  defineRoute(
    {
      operationId: 'listCentreInvoices',
      summary: 'List invoices',
      method: 'get',
      path: '/v1/staff/invoices',
      access: 'staff',
      query: invoiceQuerySchema,
      response: createPageSchema(invoiceSchema),
    },
    ({ context, actor, query }) => listCentreInvoices(context, actor, query),
  ),
  defineRoute(
    {
      operationId: 'raiseInvoice',
      summary: 'Raise an invoice, or change the description and due date of one by its externalId',
      method: 'post',
      path: '/v1/staff/invoices',
      access: 'staff',
      body: newInvoiceSchema,
      response: invoiceSchema,
      errors: ['invoice_not_editable'],
    },
    ({ context, actor, body }) => raiseInvoice(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'voidInvoice',
      summary: 'Void an unpaid invoice',
      method: 'post',
      path: '/v1/staff/invoices/{invoiceId}/void',
      access: 'staff',
      params: z.object({ invoiceId: idSchema }),
      response: invoiceSchema,
      errors: ['invoice_not_editable'],
    },
    ({ context, actor, params }) => voidInvoice(context, actor, params.invoiceId),
  ),
];
