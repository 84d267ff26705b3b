import { allocateReturn, type FundingInvoice } from './cancellationAmount.js';
import { findLowestAmount, subtractAmount, sumAmounts } from './money.js';

/** Sets the value of the old class's unused sessions against the price of the new class. */
export function calculateMovePrice(
  newAmount: string,
  { unusedAmount, invoices }: { unusedAmount: string; invoices: FundingInvoice[] },
) {
  const carriedAmount = findLowestAmount(unusedAmount, newAmount);
  const amountDue = subtractAmount(newAmount, carriedAmount);
  const returns = allocateReturn(subtractAmount(unusedAmount, carriedAmount), invoices);
  return {
    carriedAmount,
    returns,
    amountDue,
    refundAmount: sumAmounts(returns.filter(({ invoice }) => invoice.paidByPaymentId)),
    reductionAmount: sumAmounts(returns.filter(({ invoice }) => !invoice.paidByPaymentId)),
    difference: subtractAmount(amountDue, sumAmounts(returns)),
  };
}

export type MovePrice = ReturnType<typeof calculateMovePrice>;
