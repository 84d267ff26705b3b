import { z } from 'zod';
import { i18n } from '../locales/i18n';
import { emailSchema, nameSchema, phoneSchema } from './fieldSchemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, i18n.t('validation.tooLong', { max: MAX_PASSWORD_LENGTH }));

export const currentPasswordSchema = passwordSchema.min(
  1,
  i18n.t('fields.passwordRequired', { ns: 'auth' }),
);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  i18n.t('fields.passwordTooShort', { ns: 'auth', count: MIN_PASSWORD_LENGTH }),
);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const personalDetailsSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  phone: phoneSchema,
});

export const registrationSchema = personalDetailsSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export type SignInValues = z.output<typeof signInSchema>;
export type PersonalDetailsValues = z.output<typeof personalDetailsSchema>;
export type RegistrationValues = z.output<typeof registrationSchema>;
