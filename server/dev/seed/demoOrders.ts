import type { OrderStatus } from '../../src/modules/orders/transitions.ts';
import type { DemoUsername } from './members.ts';

export interface DemoOrder {
  seller: DemoUsername;
  buyer: DemoUsername;
  status: OrderStatus;
  /** Recent enough that the deadline of `status` has not passed. */
  paidHoursAgo: number;
  /** More than one makes a bundle. */
  itemCount?: number;
  /** Both parties review the order when the buyer's review is given. */
  review?: { stars: number; text: string };
}

// prettier-ignore
const REVIEWED_SALES: [DemoUsername, DemoUsername, number, string][] = [
  ['maya_k', 'priya_edit', 5, 'Even nicer than the photos, and posted the same day.'],
  ['maya_k', 'hana_m', 5, 'Wrapped in tissue with a little note. Fits perfectly.'],
  ['tomas', 'finlay', 5, 'Exactly as described.'],
  ['maya_k', 'rosie_rails', 5, 'Spotless, and it arrived in time for the wedding.'],
  ['maya_k', 'vintage_nell', 5, 'Honest description and quick answers to my questions.'],
  ['vintage_nell', 'jo_22', 5, 'A proper find. The measurements were spot on.'],
  ['maya_k', 'jo_22', 5, "I've barely taken it off since it came."],
  ['priya_edit', 'maya_k', 4, 'Lovely quality. It needed an iron, but no complaints.'],
  ['maya_k', 'tomas', 4, 'A present for my sister. A little smaller than expected, but she loves it.'],
  ['maya_k', 'hana_m', 5, 'My second order, and just as good as the first.'],
  ['rosie_rails', 'hana_m', 5, 'Friendly seller and a fair price.'],
  ['maya_k', 'finlay', 5, 'Quick, tidy and no fuss.'],
  ['jo_22', 'rosie_rails', 5, 'Came well packed and freshly washed.'],
  ['maya_k', 'ade_kicks', 5, 'Great condition. Would buy again.'],
  ['ade_kicks', 'tomas', 5, 'Could pass for new.'],
  ['maya_k', 'priya_edit', 5, 'So many compliments already. Thank you!'],
  ['maya_k', 'rosie_rails', 5, 'Super speedy postage, as always.'],
];

/** Demo data: the orders and their reviews are invented. */
// prettier-ignore
export const DEMO_ORDERS: DemoOrder[] = [
  ...REVIEWED_SALES.map(([seller, buyer, stars, text], index): DemoOrder => ({
    seller,
    buyer,
    status: 'completed',
    paidHoursAgo: 1100 - index * 53,
    review: { stars, text },
  })),
  { seller: 'maya_k', buyer: 'jo_22', status: 'refunded', paidHoursAgo: 400 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'cancelled', paidHoursAgo: 210 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'completed', paidHoursAgo: 150 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'disputed', paidHoursAgo: 90 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'delivered', paidHoursAgo: 55 },
  { seller: 'vintage_nell', buyer: 'maya_k', status: 'shipped', paidHoursAgo: 44 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'shipped', paidHoursAgo: 30, itemCount: 2 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'label_created', paidHoursAgo: 14 },
  { seller: 'jo_22', buyer: 'hana_m', status: 'paid', paidHoursAgo: 6 },
  { seller: 'maya_k', buyer: 'jo_22', status: 'paid', paidHoursAgo: 2 },
];
