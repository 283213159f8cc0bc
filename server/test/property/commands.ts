import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { CLAIM } from '../support/orders.ts';

// A command names its targets by index, since their ids exist only at run time.
// The server may refuse a command. The invariants must hold either way.

const index = fc.nat({ max: 99 });

function pickByIndex(values, valueIndex) {
  return values[valueIndex % values.length];
}

async function selectRows({ server }, query, values = []) {
  return (await server.context.pool.query(query, values)).rows;
}

function getTrader({ traders }, userId) {
  return traders.find(trader => trader.id === userId);
}

/** A buyer, and up to `itemCount` items of another trader that were not yet sold. */
async function pickPurchase(market, { traderIndex, itemIndex, itemCount = 1 }) {
  const buyer = pickByIndex(market.traders, traderIndex);
  const items = await selectRows(
    market,
    `
      SELECT id, seller_id, price_minor FROM items
      WHERE seller_id <> $1 AND status IN ('active', 'reserved')
      ORDER BY id
    `,
    [buyer.id],
  );
  const first = pickByIndex(items, itemIndex);
  const others = items.filter(
    item => item !== first && item.seller_id === first.seller_id,
  );

  return { buyer, items: first ? [first, ...others].slice(0, itemCount) : [] };
}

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

// prettier-ignore
const PROVIDER_METHODS = [
  'authorizePayment', 'capturePayment', 'cancelPayment', 'refundPayment', 'getPayment',
  'createPayout', 'getPayout', 'createLabel', 'getShipment', 'voidLabel',
];

const COMMANDS = {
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
    },
    async run(market, command) {
      const { buyer, items } = await pickPurchase(market, command);
      const itemIds = items.map(item => item.id);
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

  agreePrice: {
    weight: 2,
    fields: {
      traderIndex: index,
      itemIndex: index,
      percent: fc.integer({ min: 70, max: 99 }),
    },
    async run(market, command) {
      const { buyer, items } = await pickPurchase(market, command);

      for (const item of items) {
        const offer = await buyer.post('/offers', {
          itemId: item.id,
          amountMinor: Math.floor((item.price_minor * command.percent) / 100),
        });
        const seller = getTrader(market, item.seller_id);
        await seller.post(`/offers/${offer.body.id}/accept`);
      }
    },
  },

  setDiscount: {
    weight: 2,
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

  settlePayout: {
    weight: 1,
    fields: { index, status: fc.constantFrom('paid', 'returned') },
    async run({ server }, { index, status }) {
      const { payouts } = server.context.providers;
      const payout = pickByIndex(await payouts.listPayouts(), index);

      if (payout) {
        await payouts.settlePayout(payout.id, status);
      }
    },
  },

  advanceClock: {
    weight: 3,
    fields: { minutes: fc.constantFrom(1, 1, 16, 61, 2 * 1440, 5 * 1440) },
    run: ({ server }, { minutes }) => server.advanceClock({ minutes }),
  },

  scriptFault: {
    weight: 5,
    fields: {
      method: fc.constantFrom(...PROVIDER_METHODS),
      fault: fc.constantFrom('timeout_before', 'timeout_after', 'refusal'),
    },
    run: ({ server }, { method, fault }) =>
      server.context.providers.scriptFault(method, fault),
  },

  setWebhookMode: {
    weight: 2,
    fields: { mode: fc.constantFrom('held', 'early', 'missing') },
    run: ({ server }, { mode }) =>
      server.context.providers.setWebhookMode(mode),
  },

  deliverWebhooks: {
    weight: 4,
    fields: { isDuplicated: fc.boolean(), isReversed: fc.boolean() },
    run: ({ server }, options) =>
      server.context.providers.deliverWebhooks(options),
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, fields }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...fields }),
  })),
);

export function runCommand(market, command) {
  return COMMANDS[command.name].run(market, command);
}
