CREATE TABLE claims (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id bigint NOT NULL UNIQUE REFERENCES orders,
  status text NOT NULL DEFAULT 'open' CHECK (
    status IN ('open', 'resolved_refund', 'resolved_release')
  ),
  reason text NOT NULL CHECK (reason IN ('not_arrived', 'not_as_described', 'damaged')),
  details text NOT NULL CHECK (char_length(details) <= 2000),
  photos jsonb NOT NULL,
  -- Opened by the delivery deadline instead of the buyer.
  is_automatic boolean NOT NULL,
  created_at timestamptz NOT NULL,
  response_text text CHECK (char_length(response_text) <= 2000),
  response_photos jsonb NOT NULL DEFAULT '[]',
  responded_at timestamptz,
  -- Both are NULL when the buyer withdrew the claim.
  moderator_id bigint REFERENCES users,
  decision_reason text,
  resolved_at timestamptz,
  CHECK ((resolved_at IS NULL) = (status = 'open'))
);

CREATE INDEX claims_open ON claims (id) WHERE status = 'open';
