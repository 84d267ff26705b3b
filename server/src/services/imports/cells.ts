import Big from 'big.js';
import { z } from 'zod';
import { moneySchema, nameSchema } from '../../models/schemas/common.js';
import { normalizeSearchText } from '../../rules/searchText.js';

/** Names in a file match stored ones regardless of case, accents and spacing. */
export function toNameKey(name: string): string {
  return normalizeSearchText(name).trim();
}

export function findByName<Item extends { name: string }>(items: Item[], name: string) {
  return items.find((item) => toNameKey(item.name) === toNameKey(name));
}

export const nameCell = z
  .string()
  .overwrite((cell) => cell.replace(/\s+/g, ' '))
  .pipe(nameSchema);

export const integerCell = z
  .string()
  .regex(/^\d+([.,]00?)?$/, 'Expected a whole number')
  .transform((cell) => parseInt(cell, 10));

export const booleanCell = z.stringbool({ error: 'Expected yes or no' });

export function createListCell(separator: RegExp) {
  return z.string().transform((cell) =>
    cell
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean),
  );
}

/** The digits before the decimal mark, and those after it, for a decimal point and a decimal comma. */
const AMOUNT_PATTERNS = [
  /^(\d+|[1-9]\d{0,2}(?:[,'’]\d{3})+)(?:\.(\d{1,2}))?$/,
  /^(\d+|[1-9]\d{0,2}(?:[.'’]\d{3})+)(?:,(\d{1,2}))?$/,
];

export function createAmountCell(currency: string) {
  return z
    .string()
    .transform((cell, context) => {
      const text = cell.replace(currency, '').replace(/[\p{Sc}\s]/gu, '');
      if (/^\d+[.,]\d{3}$/.test(text)) {
        context.addIssue('The separator could mark thousands or decimals. Write two decimals');
        return z.NEVER;
      }
      const [, units, decimals = '0'] =
        AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
      if (!units) {
        context.addIssue('Expected an amount of zero or more, such as 15.00 or 15,00');
        return z.NEVER;
      }
      return Big(`${units.replace(/\D/g, '')}.${decimals}`).toFixed(2);
    })
    .pipe(moneySchema);
}
