/** Display only: the server does all arithmetic on amounts. */
export function formatMoney(amount: string, currency: string): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(Number(amount));
}

export function isZeroAmount(amount: string): boolean {
  return Number(amount) === 0;
}
