import Big from 'big.js';

export function multiplyAmount(amount: string, count: number): string {
  return Big(amount).times(count).toFixed(2);
}

export function sumAmounts(items: { amount: string }[]): string {
  return items.reduce((total, { amount }) => total.plus(amount), Big(0)).toFixed(2);
}

export function subtractAmount(amount: string, subtrahend: string): string {
  return Big(amount).minus(subtrahend).toFixed(2);
}

export function findLowestAmount(first: string, ...others: string[]): string {
  return others.reduce((lowest, amount) => (Big(amount).lt(lowest) ? amount : lowest), first);
}

export function isPositiveAmount(amount: string): boolean {
  return Big(amount).gt(0);
}

export function isSameAmount(first: string, second: string): boolean {
  return Big(first).eq(second);
}

/** For emails and notifications. The number is only displayed, never used in arithmetic. */
export function formatAmount(amount: string, currency: string): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(Number(amount));
}
