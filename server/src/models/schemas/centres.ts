import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, nameSchema, phoneSchema } from './common.js';

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const centreSettingsSchema = z.object({
  name: nameSchema,
  town: nameSchema,
  phone: phoneSchema,
  email: emailSchema,
  timezone: createTextSchema(64).refine(
    isTimezone,
    'Timezone must be an IANA name, such as "Europe/London"',
  ),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Currency must be an ISO 4217 code, such as "GBP"'),
  makeupWindowDays: z.int().min(1).max(365),
  absenceCutoffHours: z.int().min(0).max(720),
});

export type CentreSettings = z.output<typeof centreSettingsSchema>;

export const newCentreSchema = centreSettingsSchema.extend({
  code: z
    .string()
    .regex(/^[A-Z0-9-]{3,32}$/, 'Code must be 3 to 32 capital letters, digits or dashes'),
});

export type NewCentre = z.output<typeof newCentreSchema>;

// Plain types: a response is validated on every request, and the stored values are already checked.
export const centreSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    name: z.string(),
    town: z.string(),
    phone: z.string(),
    email: z.string(),
    timezone: z.string(),
    currency: z.string(),
    makeupWindowDays: z.int(),
    absenceCutoffHours: z.int(),
  })
  .meta({ id: 'Centre' });

export type Centre = z.output<typeof centreSchema>;
