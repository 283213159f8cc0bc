CREATE TABLE orders (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  checkout_id bigint NOT NULL UNIQUE REFERENCES checkouts,
  buyer_id bigint NOT NULL REFERENCES users,
  seller_id bigint NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'paid' CHECK (
    status IN (
      'paid', 'label_created', 'shipped', 'delivered', 'completed', 'disputed', 'refunded',
      'cancelled'
    )
  ),
  payment_intent_id text NOT NULL UNIQUE,
  parcel_size text NOT NULL,
  -- After the bundle discount: what the seller receives.
  item_minor integer NOT NULL CHECK (item_minor > 0),
  discount_minor integer NOT NULL CHECK (discount_minor >= 0),
  shipping_minor integer NOT NULL,
  protection_minor integer NOT NULL,
  total_minor integer NOT NULL,
  -- Each address is NULL once its owner's account is erased.
  delivery_address jsonb,
  sender_address jsonb,
  tracking_no text,
  paid_at timestamptz NOT NULL,
  shipped_at timestamptz,
  delivered_at timestamptz,
  completed_at timestamptz,
  -- When the current status times out.
  deadline_at timestamptz,
  -- When the seller is reminded to ship; NULL once that is done or needless.
  reminder_at timestamptz,
  -- When a job may next act on the passed deadline. It is later than deadline_at during a retry.
  next_attempt_at timestamptz,
  CHECK (total_minor = item_minor + shipping_minor + protection_minor),
  CONSTRAINT orders_open_with_deadline CHECK (
    (deadline_at IS NOT NULL AND next_attempt_at IS NOT NULL)
      = (status IN ('paid', 'label_created', 'shipped', 'delivered'))
  )
);

CREATE INDEX orders_buyer ON orders (buyer_id, id);
CREATE INDEX orders_seller ON orders (seller_id, id);
CREATE INDEX orders_to_send ON orders (seller_id, id) WHERE status IN ('paid', 'label_created');
CREATE INDEX orders_due ON orders (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX orders_reminder_due ON orders (reminder_at) WHERE reminder_at IS NOT NULL;

ALTER TABLE wallet_entries ADD FOREIGN KEY (order_id) REFERENCES orders;

CREATE TABLE order_items (
  order_id bigint NOT NULL REFERENCES orders,
  item_id bigint NOT NULL REFERENCES items,
  -- Before the bundle discount.
  price_minor integer NOT NULL,
  -- The listing as it was bought.
  title text NOT NULL,
  description text NOT NULL,
  brand text,
  size text,
  condition text,
  photos jsonb NOT NULL,
  PRIMARY KEY (order_id, item_id)
);

CREATE INDEX order_items_item ON order_items (item_id);

CREATE TABLE order_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id bigint NOT NULL REFERENCES orders,
  type text NOT NULL,
  actor text NOT NULL,
  -- The order's status after the event.
  status text NOT NULL,
  created_at timestamptz NOT NULL,
  -- A status never moves backwards, so an order enters each one once.
  UNIQUE (order_id, status)
);

CREATE TABLE shipments (
  order_id bigint PRIMARY KEY REFERENCES orders,
  status text NOT NULL CHECK (status IN ('requested', 'refused', 'tracking', 'voiding', 'closed')),
  -- Part of the label's idempotency key. It rises only after a definite refusal.
  attempt_number integer NOT NULL DEFAULT 1,
  requested_at timestamptz NOT NULL,
  -- When the job next calls the courier.
  next_attempt_at timestamptz,
  CHECK ((next_attempt_at IS NULL) = (status IN ('refused', 'closed')))
);

CREATE INDEX shipments_due ON shipments (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE tracking_events (
  order_id bigint NOT NULL REFERENCES orders,
  type text NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, type)
);

CREATE TABLE refunds (
  order_id bigint PRIMARY KEY REFERENCES orders,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded')),
  -- Part of the idempotency key. It rises only after a definite refusal.
  attempt_number integer NOT NULL DEFAULT 1,
  next_attempt_at timestamptz,
  CHECK ((next_attempt_at IS NOT NULL) = (status = 'pending'))
);

CREATE INDEX refunds_due ON refunds (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
