import { z } from 'zod';
import {
  invoiceStatus,
  paymentFailure,
  paymentMethod,
  paymentPurpose,
  refundReason,
  transferStatus,
} from '../tables/billing.js';
import { enrolmentStatus } from '../tables/enrolments.js';
import { accountBalanceSchema } from './accountBalance.js';
import { createTextSchema, idSchema, moneySchema } from './common.js';

export const idempotencyKeySchema = createTextSchema(100).describe(
  'Unique per attempt. Repeating the request with the same key returns the first result, a declined payment included',
);

/** The fields of every request that pays. */
export const checkoutInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  expectedAmount: moneySchema.describe('The amount that the member was shown'),
  useSavedCard: z.boolean().optional().describe('Without it, the hosted page takes the card'),
});

export const invoicePaymentInputSchema = checkoutInputSchema.extend({
  invoiceIds: z
    .array(idSchema)
    .min(1)
    .max(200)
    .optional()
    .describe('Without it, every overdue invoice is paid'),
});

export type InvoicePaymentInput = z.output<typeof invoicePaymentInputSchema>;

const savedCardSchema = z
  .object({
    brand: z.string(),
    lastFour: z.string(),
    expiryMonth: z.int(),
    expiryYear: z.int(),
    isExpired: z.boolean(),
  })
  .meta({ id: 'SavedCard' });

export const checkoutSchema = z
  .object({
    method: z
      .enum(paymentMethod.enumValues)
      .describe('`reception` means that the centre takes no card payments in the app'),
    card: savedCardSchema.nullable().describe('An expired card is listed but cannot be charged'),
  })
  .meta({ id: 'Checkout' });

export type Checkout = z.output<typeof checkoutSchema>;

export const transferStatusSchema = z
  .enum(transferStatus.enumValues)
  .meta({ id: 'TransferStatus' });

export const refundSchema = z
  .object({
    id: idSchema,
    paymentId: idSchema,
    invoiceId: idSchema.nullable(),
    amount: z.string(),
    reason: z.enum(refundReason.enumValues),
    status: transferStatusSchema.describe('The centre pays a `failed` refund by hand'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Refund' });

export type Refund = z.output<typeof refundSchema>;

export const paymentSchema = z
  .object({
    id: idSchema,
    accountId: idSchema,
    purpose: z.enum(paymentPurpose.enumValues),
    description: z.string(),
    amount: z.string(),
    currency: z.string(),
    method: z.enum(paymentMethod.enumValues),
    status: transferStatusSchema,
    failureReason: z.enum(paymentFailure.enumValues).nullable(),
    checkoutUrl: z
      .string()
      .nullable()
      .describe('The hosted page, while it awaits the payer. Pending without it means processing'),
    card: z.object({ brand: z.string(), lastFour: z.string() }).nullable(),
    enrolment: z
      .object({
        id: idSchema,
        studentId: idSchema,
        status: z.enum(enrolmentStatus.enumValues),
        reservedUntil: z.iso.datetime().nullable(),
        movedFromEnrolmentId: idSchema.nullable(),
      })
      .nullable()
      .describe('A booking is confirmed only once `status` here is `active`'),
    invoiceIds: z.array(idSchema),
    refunds: z
      .array(refundSchema)
      .describe('Reason `booking_unavailable`: the payment arrived late and the spot had gone'),
    createdAt: z.iso.datetime(),
    settledAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Payment' });

export type Payment = z.output<typeof paymentSchema>;

export const invoiceSchema = z
  .object({
    id: idSchema,
    number: z.int(),
    accountId: idSchema,
    externalId: z.string().nullable(),
    enrolmentId: idSchema.nullable(),
    studentFirstName: z.string().nullable(),
    description: z.string(),
    amount: z.string(),
    refundedAmount: z.string(),
    status: z.enum(invoiceStatus.enumValues),
    isOverdue: z.boolean(),
    dueOn: z.iso.date(),
    paidByPaymentId: idSchema.nullable(),
    pendingPaymentId: idSchema.nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Invoice' });

export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceDetailSchema = invoiceSchema
  .extend({ payments: z.array(paymentSchema).describe('Every attempt, newest first') })
  .meta({ id: 'InvoiceDetail' });

export const billingOverviewSchema = accountBalanceSchema
  .extend({ checkout: checkoutSchema, pendingPayments: z.array(paymentSchema) })
  .meta({ id: 'BillingOverview' });

export const cardSetupSchema = z
  .object({ id: idSchema, status: transferStatusSchema, checkoutUrl: z.string().nullable() })
  .meta({ id: 'CardSetup' });

export type CardSetup = z.output<typeof cardSetupSchema>;

export const gatewayEventSchema = z.object({
  type: z.enum(['payment', 'card_setup', 'refund']),
  id: idSchema,
});

export type GatewayEvent = z.output<typeof gatewayEventSchema>;
