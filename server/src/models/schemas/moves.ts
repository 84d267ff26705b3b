import { z } from 'zod';
import { checkoutInputSchema, checkoutSchema, idempotencyKeySchema } from './billing.js';
import { bookingOptionSchema } from './booking.js';
import { idSchema } from './common.js';
import { scheduleEntrySchema } from './schedule.js';

export const enrolmentParamsSchema = z.object({ enrolmentId: idSchema });

const movePriceSchema = z
  .object({
    amountDue: z.string(),
    refundAmount: z.string(),
    reductionAmount: z.string().describe('Taken off unpaid invoices'),
    difference: z.string().describe('`amountDue` less the other two. It can be negative'),
  })
  .meta({ id: 'MovePrice' });

const moveOptionSchema = z
  .object({ ...bookingOptionSchema.shape, price: movePriceSchema })
  .meta({ id: 'MoveOption' });

const currentClassSchema = bookingOptionSchema
  .pick({ weekday: true, startTime: true, venue: true, instructor: true })
  .extend({
    levelName: z.string(),
    lastStartsAt: z.iso.datetime().nullable().describe('Null when no session has been held yet'),
    unusedSessionCount: z.int(),
    unusedAmount: z.string().describe('What the unused sessions count for against the new class'),
    voidedCreditCount: z.int().describe('Unused make-up credits that a move would void'),
  })
  .meta({ id: 'MoveCurrentClass' });

export const moveOptionsSchema = z
  .object({
    student: scheduleEntrySchema.shape.student,
    programName: z.string(),
    levelName: z.string().describe('The level of the options'),
    currentClass: currentClassSchema,
    options: z.array(moveOptionSchema),
    checkout: checkoutSchema,
    overdueAmount: z.string().nullable().describe('Set while an overdue balance blocks moving'),
    pendingPaymentId: idSchema.nullable().describe('Set while an unpaid move blocks another'),
  })
  .meta({ id: 'MoveOptions' });

export type MoveOptions = z.output<typeof moveOptionsSchema>;

export const staffMoveInputSchema = z.object({
  idempotencyKey: idempotencyKeySchema,
  classId: idSchema,
});

export type StaffMoveInput = z.output<typeof staffMoveInputSchema>;

export const moveInputSchema = staffMoveInputSchema.extend({
  expectedDifference: z
    .string()
    .regex(/^-?\d{1,10}\.\d{2}$/, 'Difference must be a decimal string such as "-15.00"')
    .describe('The `difference` that the member was shown'),
  useSavedCard: checkoutInputSchema.shape.useSavedCard,
});

export type MoveInput = z.output<typeof moveInputSchema>;
