-- The sums of each user's entries. The constraints make an overdraft impossible.
CREATE TABLE wallets (
  user_id bigint PRIMARY KEY REFERENCES users,
  pending_minor integer NOT NULL DEFAULT 0,
  available_minor integer NOT NULL DEFAULT 0,
  CONSTRAINT wallets_pending_not_negative CHECK (pending_minor >= 0),
  CONSTRAINT wallets_available_not_negative CHECK (available_minor >= 0)
);

CREATE TABLE withdrawals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  amount_minor integer NOT NULL CHECK (amount_minor > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'failed')),
  idempotency_key text NOT NULL,
  -- When to read the payout again; NULL once its status is final.
  next_attempt_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, idempotency_key)
);

CREATE INDEX withdrawals_due ON withdrawals (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

CREATE TABLE wallet_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES wallets,
  kind text NOT NULL CHECK (
    kind IN ('sale_pending', 'sale_released', 'refund_reversal', 'withdrawal', 'withdrawal_reversal')
  ),
  order_id bigint,
  withdrawal_id bigint REFERENCES withdrawals,
  amount_minor integer NOT NULL CHECK (amount_minor > 0),
  pending_change_minor integer NOT NULL,
  available_change_minor integer NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(order_id, withdrawal_id) = 1),
  UNIQUE (order_id, kind),
  UNIQUE (withdrawal_id, kind)
);

CREATE INDEX wallet_entries_user ON wallet_entries (user_id, created_at, id);

-- A sale is released or reversed, never both.
CREATE UNIQUE INDEX wallet_entries_sale_outcome ON wallet_entries (order_id)
  WHERE kind IN ('sale_released', 'refund_reversal');

CREATE FUNCTION refuse_wallet_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'wallet_entries is append-only: % of entry % refused', TG_OP, OLD.id;
END
$$;

CREATE TRIGGER wallet_entries_append_only BEFORE UPDATE OR DELETE ON wallet_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_wallet_entry_change();

CREATE TABLE payout_accounts (
  user_id bigint PRIMARY KEY REFERENCES users,
  bank_last4 text NOT NULL
);
