import fc from 'fast-check';

// A command names its targets by index, since their ids exist only at run time.

export const index = fc.nat({ max: 99 });

export function pickByIndex(values, valueIndex) {
  return values[valueIndex % values.length];
}

export async function selectRows({ server }, query, values = []) {
  return (await server.context.pool.query(query, values)).rows;
}

export function getTrader({ traders }, userId) {
  return traders.find(trader => trader.id === userId);
}

/** A buyer, and up to `itemCount` items of another trader that were not yet sold. */
export async function pickPurchase(
  market,
  { traderIndex, itemIndex, itemCount = 1 },
) {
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
