import { z } from 'zod';
import { i18n } from '../locales/i18n';

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('validation.tooLong', { max: maxLength }));
}

export const nameSchema = createTextSchema(100).min(1, i18n.t('validation.required'));

export const emailSchema = createTextSchema(254).check(z.email(i18n.t('validation.email')));

export const phoneSchema = createTextSchema(40).regex(
  /^[ ()+-]*(\d[ ()+-]*){7,15}$/,
  i18n.t('validation.phone'),
);
