import { and, eq } from 'drizzle-orm';
import { invoices } from '../../models/tables/billing.js';
import { addCalendarDays, getLocalDate } from '../../rules/calendar.js';
import { isSameAmount } from '../../rules/money.js';
import { upsertInvoice } from '../billing/staffInvoices.js';
import { recordValue, warnOfKeptChange } from './importHistory.js';
import { listChangedFields, recordUpsert } from './ImportReport.js';
import type { FamilyImport } from './memberLookups.js';
import type { Family } from './readFamilies.js';
import { catchRefusal } from './runImport.js';

const OPENING_INVOICE = { externalId: 'opening-balance', description: 'Opening balance' };
const DEFAULT_PAYMENT_DAYS = 14;

/** An account has one opening invoice, so a later import never charges a paid balance again. */
export async function importOpeningBalance(
  { tx, centre, now, report, reader, history }: FamilyImport,
  accountId: string,
  balance: NonNullable<Family['balance']>,
): Promise<void> {
  const { rowNumber, amount } = balance;
  const [stored] = await tx
    .select()
    .from(invoices)
    .where(
      and(eq(invoices.accountId, accountId), eq(invoices.externalId, OPENING_INVOICE.externalId)),
    );
  const dueOn =
    balance.dueOn ??
    stored?.dueOn ??
    addCalendarDays(getLocalDate(now, centre.timezone), DEFAULT_PAYMENT_DAYS);
  const isNewDueDate = recordValue(history, 'balanceDueOn', dueOn);
  if (stored && isSameAmount(stored.amount, amount)) {
    if (stored.dueOn === dueOn) {
      return;
    }
    if (!isNewDueDate) {
      warnOfKeptChange(report, rowNumber, `the balance is now due on ${stored.dueOn}`);
      return;
    }
  }
  recordUpsert(
    report,
    { rowNumber, kind: 'Invoices', subject: `${amount} due ${dueOn}` },
    stored && listChangedFields(stored, { dueOn }),
  );
  await catchRefusal(upsertInvoice(tx, { ...OPENING_INVOICE, accountId, amount, dueOn }, now), () =>
    reader.addError(
      balance,
      'balance',
      `The balance was already invoiced as ${stored?.amount} and cannot change. Empty the cell, and correct the invoice through the staff API`,
    ),
  );
}
