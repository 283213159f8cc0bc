import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { addTrackingEvent, payForItems } from '../../dev/orderSteps.ts';
import { createAddress } from './addresses.ts';
import { addPaymentDetails } from './checkouts.ts';
import { createItem } from './items.ts';
import type { TestServer } from './testServer.ts';
import { createModerator, createUser } from './users.ts';

export { addTrackingEvent };

export const CLAIM = { reason: 'damaged', details: 'The zip is broken.' };

export function getOrder(user: Member, order) {
  return unwrapResponse(user.get(`/orders/${order.id}`));
}

export async function postLabel(seller: Member, order, addressFields = {}) {
  const address = await createAddress(seller, addressFields);
  return seller.post(`/orders/${order.id}/label`, {
    senderAddressId: address.id,
  });
}

export async function listNotificationTypes(user: Member) {
  const { items } = await unwrapResponse(user.get('/notifications'));
  return items.map(notification => notification.type);
}

export async function listModeratorFlags(server: TestServer) {
  const { rows } = await server.context.pool.query(
    'SELECT type, subject_id AS "subjectId" FROM moderator_flags',
  );

  return rows;
}

/** For each status, the one before it and the step between the two. */
const STEPS = {
  label_created: [
    'paid',
    ({ seller, order }) => unwrapResponse(postLabel(seller, order)),
  ],
  shipped: [
    'label_created',
    ({ seller, order }) => addTrackingEvent(seller, order.id, 'scanned'),
  ],
  delivered: [
    'shipped',
    ({ seller, order }) => addTrackingEvent(seller, order.id, 'delivered'),
  ],
  completed: [
    'delivered',
    ({ buyer, order }) =>
      unwrapResponse(buyer.post(`/orders/${order.id}/confirm`)),
  ],
  disputed: [
    'delivered',
    ({ buyer, order }) =>
      unwrapResponse(buyer.post(`/orders/${order.id}/claims`, CLAIM)),
  ],
  refunded: [
    'disputed',
    async ({ server, order }) =>
      unwrapResponse(
        (await createModerator(server)).post(
          `/orders/${order.id}/claim/decision`,
          { outcome: 'refund', reason: 'The photos show the damage.' },
        ),
      ),
  ],
  cancelled: [
    'paid',
    ({ buyer, order }) =>
      unwrapResponse(buyer.post(`/orders/${order.id}/cancel`)),
  ],
};

async function advanceOrder(fixture, status) {
  if (status !== 'paid') {
    const [previousStatus, runStep] = STEPS[status];
    await advanceOrder(fixture, previousStatus);
    await runStep(fixture);
  }
}

/**
 * Takes an order to `status` through the API. It creates whichever of `seller`,
 * `buyer` and `item` is not given; the other options are the listing's fields.
 * The returned `order` is the seller's view.
 */
export async function createOrder(
  server: TestServer,
  { status = 'paid', seller, buyer, item, ...listingFields } = {},
) {
  seller ??= await createUser(server);
  buyer ??= await createUser(server);
  buyer = buyer.cardId ? buyer : await addPaymentDetails(buyer);
  item ??= await createItem(seller, listingFields);

  const checkout = await payForItems(buyer, [item.id], buyer);
  const order = { id: checkout.orderId };
  await advanceOrder({ server, seller, buyer, order }, status);

  return { order: await getOrder(seller, order), buyer, seller, item };
}
