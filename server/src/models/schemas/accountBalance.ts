import { z } from 'zod';

export const accountBalanceSchema = z
  .object({
    balanceDue: z.string().describe('Sum of the unpaid invoices'),
    overdueAmount: z.string().describe('The part of `balanceDue` whose due date has passed'),
    overdueSince: z.iso.date().nullable().describe('While set, bookings and make-ups are refused'),
  })
  .meta({ id: 'AccountBalance' });

export type AccountBalance = z.output<typeof accountBalanceSchema>;
