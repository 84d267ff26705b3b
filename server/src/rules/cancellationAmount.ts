import { findLowestAmount, isPositiveAmount, multiplyAmount, subtractAmount } from './money.js';

interface SessionCounts {
  /** Sessions that have started, or whose make-up credit was used. */
  consumedCount: number;
  unusedCount: number;
}

export interface FundingInvoice {
  id: string;
  /** The invoice's amount less its refunds. */
  netAmount: string;
  paidByPaymentId: string | null;
}

export interface EnrolmentFunds {
  pricePerSession: string;
  /** Its own invoice plus what a move carried into it. Null when paid for outside Lapwing. */
  bookedAmount: string | null;
  /** The sum of `netAmount`. Null when the first enrolment was paid for outside Lapwing. */
  invoicedAmount: string | null;
  /** Of the enrolment and those that it was moved from: unpaid first, then newest first. */
  invoices: FundingInvoice[];
}

/** The value of the unused sessions. A session added to the term after booking was never paid for. */
export function calculateUnusedAmount(
  { pricePerSession, bookedAmount, invoicedAmount }: EnrolmentFunds,
  { consumedCount, unusedCount }: SessionCounts,
): string {
  const limits = [
    bookedAmount && subtractAmount(bookedAmount, multiplyAmount(pricePerSession, consumedCount)),
    invoicedAmount,
  ].filter((limit) => limit !== null);
  const amount = findLowestAmount(multiplyAmount(pricePerSession, unusedCount), ...limits);
  return isPositiveAmount(amount) ? amount : '0.00';
}

export interface InvoiceReturn {
  invoice: FundingInvoice;
  amount: string;
}

/** Splits `totalAmount` over `invoices` in order. Any part that they cannot cover is left out. */
export function allocateReturn(totalAmount: string, invoices: FundingInvoice[]): InvoiceReturn[] {
  const returns: InvoiceReturn[] = [];
  let remainder = totalAmount;
  for (const invoice of invoices) {
    const amount = findLowestAmount(remainder, invoice.netAmount);
    if (isPositiveAmount(amount)) {
      returns.push({ invoice, amount });
      remainder = subtractAmount(remainder, amount);
    }
  }
  return returns;
}
