import type { Card } from '../api/generatedApi';

/** "Visa ending 4242" */
export function formatCardName({ brand, last4 }: Card): string {
  return `${brand} ending ${last4}`;
}

/** "Expires 08/30", or "Expired 08/26" once that month is over. */
export function formatCardExpiry(
  { expiryMonth, expiryYear }: Card,
  now = new Date(),
): string {
  // Date counts months from 0, so this is the start of the following month.
  const isExpired = new Date(expiryYear, expiryMonth) <= now;
  const month = String(expiryMonth).padStart(2, '0');

  return `${isExpired ? 'Expired' : 'Expires'} ${month}/${expiryYear % 100}`;
}
