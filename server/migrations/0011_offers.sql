CREATE TABLE offers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- The thread's buyer, or its seller for a counter-offer.
  author_id bigint NOT NULL REFERENCES users,
  amount_minor integer NOT NULL CHECK (amount_minor >= 100),
  -- The item's price when the offer was made.
  list_price_minor integer NOT NULL,
  -- A pending or accepted offer is expired once expires_at has passed.
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'replaced', 'used')),
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (amount_minor < list_price_minor)
);

CREATE INDEX offers_thread ON offers (thread_id, id);
CREATE UNIQUE INDEX offers_one_open ON offers (thread_id) WHERE status IN ('pending', 'accepted');
