CREATE TABLE items (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  seller_id bigint NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  description text NOT NULL CHECK (char_length(description) <= 1000),
  category text NOT NULL CHECK (category IN ('clothing', 'shoes', 'bags', 'accessories')),
  brand text,
  size text,
  condition text CHECK (condition IN ('new_with_tags', 'like_new', 'good', 'fair')),
  department text,
  item_type text,
  colour text,
  material text,
  styles text[] NOT NULL,
  -- { pitToPitMm?, lengthMm?, waistMm?, insideLegMm? }, measured flat.
  measurements jsonb,
  price_minor integer NOT NULL CHECK (price_minor BETWEEN 100 AND 500000),
  parcel_size text NOT NULL CHECK (parcel_size IN ('small', 'medium', 'large')),
  -- [{ id, blurhash }], cover first.
  photos jsonb NOT NULL,
  -- Normalised words and `facet:value` terms. A tsvector, so that any combination of filters
  -- is one tsquery that a saved search can store.
  search_terms tsvector NOT NULL,
  favourite_count integer NOT NULL DEFAULT 0 CHECK (favourite_count >= 0),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'reserved', 'sold', 'removed')),
  -- The seller's reservation, which may name the one buyer who can still pay.
  is_reserved_by_seller boolean NOT NULL DEFAULT false,
  reserved_for_user_id bigint REFERENCES users,
  -- The seller is in holiday mode, whatever the status.
  is_paused boolean NOT NULL DEFAULT false,
  -- The purchase lock: the checkout that holds the item, or whose order does.
  checkout_id bigint,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  CONSTRAINT items_reserved_with_cause CHECK (
    status <> 'reserved' OR is_reserved_by_seller OR checkout_id IS NOT NULL
  ),
  CONSTRAINT items_active_without_lock CHECK (
    status <> 'active' OR (NOT is_reserved_by_seller AND checkout_id IS NULL)
  )
);

CREATE UNIQUE INDEX items_idempotency ON items (seller_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
CREATE INDEX items_seller ON items (seller_id, id);
CREATE INDEX items_active ON items (id) WHERE status = 'active' AND NOT is_paused;
