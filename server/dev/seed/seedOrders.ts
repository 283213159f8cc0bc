import { markThreadRead } from '../../src/modules/chat/readReceipts.ts';
import type { Item } from '../../src/modules/items/schemas.ts';
import type { Notification } from '../../src/modules/notifications/schemas.ts';
import type { Order } from '../../src/modules/orders/schemas.ts';
import type { Page } from '../../src/http/pagination.ts';
import { type Member, unwrapResponse } from '../apiClient.ts';
import { payForItems } from '../orderSteps.ts';
import { DEMO_ORDERS, type DemoOrder } from './demoOrders.ts';
import { createTraders, type Trader } from './demoTraders.ts';
import type { DemoUsername } from './members.ts';
import { type ScriptedOrder, STEPS_BY_STATUS } from './orderScript.ts';
import { type SeedContext, setHoursAgo } from './seedContext.ts';

const UNREAD_PERIOD_HOURS = 24;

interface TimedStep {
  hoursAgo: number;
  run(): Promise<unknown>;
}

/**
 * Returns a function that cycles through a seller's listings: dresses first,
 * which gives price guidance enough sales, and then the oldest.
 */
function createListingPicker(items: Item[]): (seller: Member) => Item {
  const isDress = (item: Item): number => Number(/dress/i.test(item.title));
  const queue = items
    .toReversed()
    .sort((first, second) => isDress(second) - isDress(first));

  return seller => {
    const item = queue.find(({ sellerId }) => sellerId === seller.id);

    if (!item) {
      throw new Error(`demo seller ${seller.username} has no listing`);
    }

    queue.push(...queue.splice(queue.indexOf(item), 1));
    return item;
  };
}

/** Selling a copy leaves the original in the feed. */
export function publishCopy(seller: Member, item: Item): Promise<Item> {
  return unwrapResponse(seller.post<Item>('/items', item));
}

function planOrder(
  demoOrder: DemoOrder,
  traders: Record<DemoUsername, Trader>,
  listings: Item[],
): TimedStep[] {
  const { status, paidHoursAgo, review } = demoOrder;
  const seller = traders[demoOrder.seller];
  const buyer = traders[demoOrder.buyer];
  let order: ScriptedOrder;

  async function placeOrder(): Promise<void> {
    // A cancelled order puts its item back on sale, where a copy would be a duplicate.
    const items =
      status === 'cancelled'
        ? listings
        : await Promise.all(listings.map(item => publishCopy(seller, item)));
    const itemIds = items.map(item => item.id);
    const { orderId } = await payForItems(buyer, itemIds, buyer);
    const moderator = traders.sam_mod;

    order = { id: String(orderId), items, buyer, seller, moderator, review };
  }

  return [
    { hoursAgo: paidHoursAgo, run: placeOrder },
    ...STEPS_BY_STATUS[status].map(([hoursAfterPayment, runStep]) => ({
      hoursAgo: paidHoursAgo - hoursAfterPayment,
      run: () => runStep(order),
    })),
  ];
}

async function markHistoryRead(
  { context }: SeedContext,
  member: Member,
): Promise<void> {
  const notifications = await unwrapResponse(
    member.get<Page<Notification>>('/notifications?limit=1'),
  );

  for (const { id } of notifications.items) {
    await unwrapResponse(
      member.post('/notifications/read', { lastReadId: id }),
    );
  }

  for (const role of ['buyer', 'seller']) {
    const orders = await unwrapResponse(
      member.get<Page<Order>>(`/orders?role=${role}&limit=60`),
    );

    for (const threadId of orders.items.flatMap(
      order => order.threadId ?? [],
    )) {
      await markThreadRead(context, member.id, { threadId });
    }
  }
}

export async function seedOrders(seed: SeedContext): Promise<void> {
  const traders = await createTraders(seed);
  const pickListing = createListingPicker(seed.items);

  await unwrapResponse(
    traders.maya_k.put('/me/bundle-discounts', {
      discounts: [
        { minItemCount: 2, percent: 10 },
        { minItemCount: 3, percent: 15 },
        { minItemCount: 5, percent: 20 },
      ],
    }),
  );

  const steps = DEMO_ORDERS.flatMap(demoOrder => {
    const { seller, itemCount = 1 } = demoOrder;
    const listings = Array.from({ length: itemCount }, (): Item => {
      const listing = pickListing(traders[seller]);
      return itemCount > 1 ? { ...listing, parcelSize: 'small' } : listing;
    });

    return planOrder(demoOrder, traders, listings);
  });

  for (const member of Object.values(traders)) {
    steps.push({
      hoursAgo: UNREAD_PERIOD_HOURS,
      run: () => markHistoryRead(seed, member),
    });
  }

  // In time order, so that the ids of notifications and messages follow their times.
  for (const step of steps.sort((a, b) => b.hoursAgo - a.hoursAgo)) {
    setHoursAgo(seed, step.hoursAgo);
    await step.run();
  }
}
