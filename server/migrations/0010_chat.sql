CREATE TABLE threads (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  item_id bigint NOT NULL REFERENCES items,
  buyer_id bigint NOT NULL REFERENCES users,
  seller_id bigint NOT NULL REFERENCES users,
  -- NULL until the first message, which puts the thread in both inboxes.
  last_message_id bigint,
  created_at timestamptz NOT NULL,
  UNIQUE (item_id, buyer_id),
  CHECK (buyer_id <> seller_id)
);

CREATE INDEX threads_buyer ON threads (buyer_id, last_message_id);
CREATE INDEX threads_seller ON threads (seller_id, last_message_id);

-- One row for the thread's buyer and one for its seller.
CREATE TABLE thread_participants (
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  last_read_id bigint,
  read_at timestamptz,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  -- Set by the first unread message; cleared by reading or by the email.
  email_due_at timestamptz,
  PRIMARY KEY (thread_id, user_id)
);

CREATE INDEX thread_participants_unread ON thread_participants (user_id) WHERE unread_count > 0;
CREATE INDEX thread_participants_email_due ON thread_participants (email_due_at)
  WHERE email_due_at IS NOT NULL;

CREATE TABLE messages (
  -- Drawn under the thread's row lock, so ids follow commit order within a thread.
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  -- The thread's preceding message, by which a client detects a gap.
  previous_id bigint,
  kind text NOT NULL CHECK (kind IN ('user', 'offer', 'system', 'removed')),
  sender_id bigint REFERENCES users,
  client_message_id text,
  text text CHECK (char_length(text) <= 2000),
  -- { id, blurhash }
  photo jsonb,
  offer_id bigint,
  order_id bigint,
  created_at timestamptz NOT NULL,
  CONSTRAINT messages_system_without_sender CHECK ((kind = 'system') = (sender_id IS NULL))
);

CREATE INDEX messages_thread ON messages (thread_id, id);
CREATE INDEX messages_sender ON messages (sender_id, created_at);
CREATE UNIQUE INDEX messages_idempotency ON messages (thread_id, sender_id, client_message_id)
  WHERE client_message_id IS NOT NULL;
