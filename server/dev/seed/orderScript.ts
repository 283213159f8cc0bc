import sharp from 'sharp';
import type { Item } from '../../src/modules/items/schemas.ts';
import type { OrderStatus } from '../../src/modules/orders/transitions.ts';
import { type Member, postPhoto, unwrapResponse } from '../apiClient.ts';
import { addTrackingEvent } from '../orderSteps.ts';
import type { DemoOrder } from './demoOrders.ts';
import type { Trader } from './demoTraders.ts';

export interface ScriptedOrder {
  id: string;
  items: Item[];
  buyer: Trader;
  seller: Trader;
  moderator: Member;
  review: DemoOrder['review'];
}

type Step = [
  hoursAfterPayment: number,
  run: (order: ScriptedOrder) => Promise<unknown>,
];

function postAction(
  member: Member,
  order: ScriptedOrder,
  path: string,
  body?: object,
): Promise<unknown> {
  return unwrapResponse(member.post(`/orders/${order.id}/${path}`, body));
}

async function reportDamage(order: ScriptedOrder): Promise<void> {
  const { buyer, items } = order;
  const { pathname } = new URL(String(items[0]?.photoUrls[0]));
  const closeUp = await sharp(await unwrapResponse(buyer.get<Buffer>(pathname)))
    .resize(900, 1200)
    .extract({ left: 200, top: 500, width: 500, height: 500 })
    .jpeg()
    .toBuffer();
  const { url } = await unwrapResponse(postPhoto(buyer, closeUp, 'claim'));

  await postAction(buyer, order, 'claims', {
    reason: 'damaged',
    details:
      "A seam has come apart near the bottom, which the listing didn't mention. The parcel itself was fine.",
    photos: [url],
  });
}

async function refundClaim(order: ScriptedOrder): Promise<void> {
  await postAction(order.seller, order, 'claim/response', {
    text: "I'm so sorry, I checked it over and didn't spot that.",
  });
  await postAction(order.moderator, order, 'claim/decision', {
    outcome: 'refund',
    reason: "The buyer's photo shows damage that the listing doesn't mention.",
  });
}

async function confirmAndReview(order: ScriptedOrder): Promise<void> {
  await postAction(order.buyer, order, 'confirm');

  if (order.review) {
    await postAction(order.buyer, order, 'reviews', order.review);
    await postAction(order.seller, order, 'reviews', {
      stars: 5,
      text: 'Lovely buyer, thank you.',
    });
  }
}

const LABEL_STEPS: Step[] = [
  [
    2.5,
    order =>
      postAction(order.seller, order, 'label', {
        senderAddressId: order.seller.addressId,
      }),
  ],
];
const SCAN_STEP: Step = [
  21.2,
  ({ seller, id }) => addTrackingEvent(seller, id, 'scanned'),
];
const SHIPPING_STEPS: Step[] = [...LABEL_STEPS, SCAN_STEP];
const DELIVERY_STEPS: Step[] = [
  ...SHIPPING_STEPS,
  [50.6, ({ seller, id }) => addTrackingEvent(seller, id, 'delivered')],
];

/** What happens after the payment, for an order that ends up in each status. */
export const STEPS_BY_STATUS: Record<OrderStatus, Step[]> = {
  paid: [],
  label_created: LABEL_STEPS,
  shipped: SHIPPING_STEPS,
  delivered: DELIVERY_STEPS,
  completed: [...DELIVERY_STEPS, [54.1, confirmAndReview]],
  disputed: [...DELIVERY_STEPS, [70.3, reportDamage]],
  refunded: [...DELIVERY_STEPS, [53.4, reportDamage], [75.8, refundClaim]],
  // A scan after the cancellation raises a payment alert for the moderator.
  cancelled: [
    ...LABEL_STEPS,
    [3.1, order => postAction(order.seller, order, 'cancel')],
    SCAN_STEP,
  ],
};
