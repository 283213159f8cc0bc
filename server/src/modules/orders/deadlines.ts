import { addHours } from 'date-fns';
import type { OrderStatus } from './transitions.ts';

const PERIOD_DAYS = {
  fastShipping: 2,
  shippingReminder: 3,
  shipping: 5,
  courierOutageGrace: 1,
  notArrivedClaim: 7,
  delivery: 21,
  confirmation: 2,
  review: 30,
};

/** A day is 24 hours, so a deadline does not depend on the server's time zone. */
export function getPeriodEnd(
  period: keyof typeof PERIOD_DAYS,
  start: Date,
): Date {
  return addHours(start, PERIOD_DAYS[period] * 24);
}

/** When an order that enters `status` at `now` times out. */
export function getStatusDeadline(
  status: OrderStatus,
  paidAt: Date,
  now: Date,
): Date | null {
  switch (status) {
    case 'paid':
    case 'label_created':
      return getPeriodEnd('shipping', paidAt);
    case 'shipped':
      return getPeriodEnd('delivery', now);
    case 'delivered':
      return getPeriodEnd('confirmation', now);
    default:
      return null;
  }
}
