CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The credentials are NULL once a deleted account is erased.
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  username text NOT NULL UNIQUE CHECK (username ~ '^[a-z0-9_]{3,20}$'),
  email_verified boolean NOT NULL DEFAULT false,
  avatar_id text,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 300),
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  verified boolean NOT NULL DEFAULT false,
  payout_ready boolean NOT NULL DEFAULT false,
  rating_sum integer NOT NULL DEFAULT 0 CHECK (rating_sum >= 0),
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  -- Sales that were shipped or missed their deadline, and those shipped within 2 days.
  sale_count integer NOT NULL DEFAULT 0,
  fast_shipment_count integer NOT NULL DEFAULT 0,
  muted_push_topics text[] NOT NULL DEFAULT '{}',
  muted_email_topics text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_used ON sessions (last_used_at);

CREATE TABLE attempt_counters (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX attempt_counters_expiry ON attempt_counters (expires_at);

CREATE TABLE blocks (
  blocker_id bigint NOT NULL REFERENCES users,
  blocked_id bigint NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE addresses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  full_name text NOT NULL,
  line1 text NOT NULL,
  line2 text,
  city text NOT NULL,
  postcode text NOT NULL
);

CREATE INDEX addresses_user ON addresses (user_id, id);
