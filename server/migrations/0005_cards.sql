CREATE TABLE card_setups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE INDEX card_setups_user ON card_setups (user_id);

CREATE TABLE cards (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  setup_id bigint NOT NULL UNIQUE REFERENCES card_setups ON DELETE CASCADE,
  -- The payment provider's handle. Card numbers never reach this database.
  token text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
  expiry_month integer NOT NULL,
  expiry_year integer NOT NULL
);

CREATE INDEX cards_user ON cards (user_id, id);
