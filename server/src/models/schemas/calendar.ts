import { z } from 'zod';

export const calendarSubscriptionSchema = z
  .object({
    isEnabled: z.boolean(),
    url: z
      .string()
      .nullable()
      .describe("Null when disabled, and for a link issued before the server's secret changed"),
  })
  .meta({ id: 'CalendarSubscription' });

export type CalendarSubscription = z.output<typeof calendarSubscriptionSchema>;
