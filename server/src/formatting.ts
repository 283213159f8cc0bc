import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

const priceFormat = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
});

export function formatPrice(amountMinor: number): string {
  return priceFormat.format(amountMinor / 100);
}

/** Formats in UK time, as in "Thursday 14 January at 14:20". */
export function formatDeadline(deadline: Date): string {
  return format(deadline, "EEEE d MMMM 'at' HH:mm", {
    in: tz('Europe/London'),
  });
}
