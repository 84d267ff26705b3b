import { z } from 'zod';
import { isPositiveAmount } from '../../rules/money.js';
import { invoiceStatus } from '../tables/billing.js';
import { enrolmentStatus } from '../tables/enrolments.js';
import { idempotencyKeySchema, refundSchema, transferStatusSchema } from './billing.js';
import { bookingTargetSchema, bookingTypeSchema } from './booking.js';
import {
  calendarDateSchema,
  createTextSchema,
  externalIdSchema,
  idSchema,
  moneySchema,
} from './common.js';
import { nestedPageQuerySchema } from './nestedPaging.js';

const positiveMoneySchema = moneySchema.pipe(
  z.string().refine(isPositiveAmount, 'Amount must be above 0.00'),
);

export const newInvoiceSchema = z.object({
  accountId: idSchema,
  externalId: externalIdSchema,
  description: createTextSchema(200).describe(
    'Shown to the member. Leave names out: invoices are kept after an account is erased',
  ),
  amount: positiveMoneySchema,
  dueOn: calendarDateSchema,
});

export type NewInvoice = z.output<typeof newInvoiceSchema>;

export const invoiceQuerySchema = nestedPageQuerySchema.extend({
  accountId: idSchema.optional(),
  status: z.enum(invoiceStatus.enumValues).optional(),
});

export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

export const transferQuerySchema = nestedPageQuerySchema.extend({
  accountId: idSchema.optional(),
  status: transferStatusSchema.optional(),
});

export type TransferQuery = z.output<typeof transferQuerySchema>;

export const receptionPaymentInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  accountId: idSchema,
  invoiceIds: z.array(idSchema).min(1).max(200),
  amount: moneySchema.describe('What was taken, which must equal the sum of the invoices'),
});

export type ReceptionPaymentInput = z.output<typeof receptionPaymentInputSchema>;

export const refundInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  invoiceId: idSchema,
  amount: positiveMoneySchema,
});

export type RefundInput = z.output<typeof refundInputSchema>;

export const enrolmentInputSchema = bookingTargetSchema.extend({
  isInvoiced: z.boolean().default(true).describe('False when the lessons are paid for elsewhere'),
});

export type EnrolmentInput = z.output<typeof enrolmentInputSchema>;

export const enrolmentQuerySchema = nestedPageQuerySchema.extend({
  studentId: idSchema.optional(),
  classId: idSchema.optional(),
  status: z.enum(enrolmentStatus.enumValues).optional(),
});

export type EnrolmentQuery = z.output<typeof enrolmentQuerySchema>;

export const enrolmentSchema = z
  .object({
    id: idSchema,
    accountId: idSchema,
    studentId: idSchema,
    classId: idSchema,
    type: bookingTypeSchema,
    termId: idSchema.nullable(),
    sessionId: idSchema.nullable(),
    status: z.enum(enrolmentStatus.enumValues),
    pricePerSession: z.string(),
    invoiceId: idSchema.nullable(),
    movedFromEnrolmentId: idSchema.nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'StaffEnrolment' });

export const enrolmentCancellationSchema = z
  .object({
    removedSessionCount: z.int(),
    refunds: z
      .array(refundSchema)
      .describe('One per paid invoice. A moved enrolment can have several'),
  })
  .meta({ id: 'EnrolmentCancellation' });

export type EnrolmentCancellation = z.output<typeof enrolmentCancellationSchema>;
