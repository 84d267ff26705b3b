import Big from 'big.js';

interface Cancellation {
  pricePerSession: string;
  invoiceAmount: string;
  /** Earlier refunds of the same invoice. */
  refundedAmount: string;
  /** Sessions that have started, or whose make-up credit was used. */
  consumedCount: number;
  unusedCount: number;
}

/** What the member gets back. A session added to the term after booking was never paid for. */
export function calculateCancellationAmount(cancellation: Cancellation): string {
  const price = Big(cancellation.pricePerSession);
  const invoiceAmount = Big(cancellation.invoiceAmount);
  const amount = [
    price.times(cancellation.unusedCount),
    invoiceAmount.minus(price.times(cancellation.consumedCount)),
    invoiceAmount.minus(cancellation.refundedAmount),
  ].reduce((lowest, limit) => (limit.lt(lowest) ? limit : lowest));
  return (amount.gt(0) ? amount : Big(0)).toFixed(2);
}
