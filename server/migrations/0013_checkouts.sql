CREATE TABLE bundle_discounts (
  seller_id bigint NOT NULL REFERENCES users,
  min_item_count integer NOT NULL CHECK (min_item_count IN (2, 3, 5)),
  percent integer NOT NULL CHECK (percent BETWEEN 1 AND 50),
  PRIMARY KEY (seller_id, min_item_count)
);

CREATE TABLE checkouts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  buyer_id bigint NOT NULL REFERENCES users,
  seller_id bigint NOT NULL REFERENCES users,
  idempotency_key text NOT NULL,
  request_hash text NOT NULL,
  status text NOT NULL DEFAULT 'authorizing' CHECK (
    status IN ('authorizing', 'capturing', 'succeeded', 'failed', 'cancelling', 'cancelled')
  ),
  cancellation_reason text CHECK (
    cancellation_reason IN ('buyer_cancelled', 'expired', 'capture_refused')
  ),
  -- The provider's token, copied so that removing the card cannot strand the checkout.
  card_token text NOT NULL,
  action_url text,
  -- NULL once the checkout has ended: the order then holds the only copy.
  delivery_address jsonb,
  parcel_size text NOT NULL,
  -- After the bundle discount.
  item_minor integer NOT NULL CHECK (item_minor > 0),
  discount_minor integer NOT NULL CHECK (discount_minor >= 0),
  shipping_minor integer NOT NULL,
  protection_minor integer NOT NULL,
  total_minor integer NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When the recovery job next advances the checkout; NULL once it has ended.
  next_attempt_at timestamptz,
  UNIQUE (buyer_id, idempotency_key),
  CHECK (buyer_id <> seller_id),
  CHECK (total_minor = item_minor + shipping_minor + protection_minor),
  CHECK ((next_attempt_at IS NULL) = (status IN ('succeeded', 'failed', 'cancelled')))
);

CREATE INDEX checkouts_due ON checkouts (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX checkouts_open_buyer ON checkouts (buyer_id)
  WHERE status IN ('authorizing', 'capturing');
CREATE INDEX checkouts_open_seller ON checkouts (seller_id)
  WHERE status IN ('authorizing', 'capturing');

CREATE TABLE checkout_items (
  checkout_id bigint NOT NULL REFERENCES checkouts,
  item_id bigint NOT NULL REFERENCES items,
  -- The listed price or an accepted offer's, before the bundle discount.
  price_minor integer NOT NULL,
  -- False once the checkout or its order has released the item.
  is_live boolean NOT NULL DEFAULT true,
  PRIMARY KEY (checkout_id, item_id)
);

CREATE UNIQUE INDEX checkout_items_one_live_purchase ON checkout_items (item_id) WHERE is_live;

ALTER TABLE items ADD FOREIGN KEY (checkout_id) REFERENCES checkouts;
