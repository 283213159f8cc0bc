import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { CLAIM } from '../support/orders.ts';
import {
  getTrader,
  index,
  pickByIndex,
  pickPurchase,
  selectRows,
} from './targets.ts';

/** What someone can do next to an order in each status. Repeats make an action likelier. */
const ORDER_ACTIONS = {
  paid: ['label', 'label', 'label', 'label', 'buyerCancel', 'sellerCancel'],
  label_created: ['ship', 'scan', 'deliver', 'deliver', 'sellerCancel'],
  shipped: ['deliver', 'confirm', 'claim'],
  delivered: ['confirm', 'claim'],
  disputed: ['withdrawClaim', 'refund', 'refund', 'release'],
};

function runOrderAction(market, order, action) {
  const { courier } = market.server.context.providers;
  const buyer = getTrader(market, order.buyer_id);
  const seller = getTrader(market, order.seller_id);
  const url = `/orders/${order.id}`;
  const decideClaim = outcome =>
    market.moderator.post(`${url}/claim/decision`, { outcome, reason: 'Seen' });

  return {
    label: () =>
      seller.post(`${url}/label`, { senderAddressId: seller.addressId }),
    ship: () => seller.post(`${url}/ship`),
    scan: () => courier.addTrackingEvent(order.tracking_no, 'scanned'),
    deliver: () => courier.addTrackingEvent(order.tracking_no, 'delivered'),
    buyerCancel: () => buyer.post(`${url}/cancel`),
    sellerCancel: () => seller.post(`${url}/cancel`),
    confirm: () => buyer.post(`${url}/confirm`),
    claim: () => buyer.post(`${url}/claims`, CLAIM),
    withdrawClaim: () => buyer.post(`${url}/claim/withdraw`),
    refund: () => decideClaim('refund'),
    release: () => decideClaim('release'),
  }[action]();
}

async function agreePrice(market, buyer, item, percent) {
  const { body: offer } = await buyer.post('/offers', {
    itemId: item.id,
    amountMinor: Math.floor((item.price_minor * percent) / 100),
  });

  await getTrader(market, item.seller_id).post(`/offers/${offer.id}/accept`);
}

/** The server may refuse a command. The invariants must hold either way. */
export const USER_COMMANDS = {
  buy: {
    weight: 8,
    fields: {
      traderIndex: index,
      itemIndex: index,
      itemCount: fc.constantFrom(1, 1, 2, 3),
      card: fc.constantFrom(
        'succeeding',
        'succeeding',
        'challenged',
        'declined',
      ),
      requestCount: fc.constantFrom(1, 2),
      offerPercent: fc.option(fc.integer({ min: 70, max: 99 }), { freq: 2 }),
    },
    async run(market, command) {
      const { buyer, items } = await pickPurchase(market, command);
      const itemIds = items.map(item => item.id);

      if (items[0] && command.offerPercent) {
        await agreePrice(market, buyer, items[0], command.offerPercent);
      }

      const quote = await buyer.post('/checkout-quotes', { itemIds });
      const headers = { 'idempotency-key': randomUUID() };
      const body = {
        itemIds,
        addressId: buyer.addressId,
        cardId: buyer.cardIds[command.card],
        expectedTotalMinor: quote.body.totalMinor ?? 0,
      };

      await Promise.all(
        Array.from({ length: command.requestCount }, () =>
          buyer.post('/checkouts', body, headers),
        ),
      );
    },
  },

  endChallenge: {
    weight: 2,
    fields: { index, outcome: fc.constantFrom('approve', 'decline', 'cancel') },
    async run(market, { index, outcome }) {
      const { payments } = market.server.context.providers;
      const checkout = pickByIndex(
        await selectRows(
          market,
          'SELECT id, buyer_id FROM checkouts WHERE next_attempt_at IS NOT NULL ORDER BY id',
        ),
        index,
      );

      if (checkout && outcome === 'cancel') {
        const buyer = getTrader(market, checkout.buyer_id);
        await buyer.post(`/checkouts/${checkout.id}/cancel`);
      } else if (checkout) {
        await payments.completeChallenge(checkout.id, outcome === 'approve');
      }
    },
  },

  actOnOrder: {
    weight: 20,
    fields: { index, actionIndex: index },
    async run(market, { index, actionIndex }) {
      const orders = await selectRows(
        market,
        'SELECT * FROM orders WHERE status = ANY($1) ORDER BY id',
        [Object.keys(ORDER_ACTIONS)],
      );
      const order = pickByIndex(orders, index);

      if (order) {
        const action = pickByIndex(ORDER_ACTIONS[order.status], actionIndex);
        await runOrderAction(market, order, action);
      }
    },
  },

  setDiscount: {
    weight: 4,
    fields: {
      traderIndex: index,
      minItemCount: fc.constantFrom(2, 3),
      percent: fc.integer({ min: 1, max: 50 }),
    },
    run: ({ traders }, { traderIndex, minItemCount, percent }) =>
      pickByIndex(traders, traderIndex).put('/me/bundle-discounts', {
        discounts: [{ minItemCount, percent }],
      }),
  },

  withdraw: {
    weight: 3,
    fields: { index, percent: fc.constantFrom(30, 100, 101) },
    async run(market, { index, percent }) {
      const wallets = await selectRows(
        market,
        'SELECT * FROM wallets WHERE available_minor > 0 ORDER BY user_id',
      );
      const wallet = pickByIndex(wallets, index);
      const trader = getTrader(market, wallet?.user_id);

      await trader?.post(
        '/withdrawals',
        {
          amountMinor: Math.ceil((wallet.available_minor * percent) / 100),
          password: trader.password,
        },
        { 'idempotency-key': randomUUID() },
      );
    },
  },
};
