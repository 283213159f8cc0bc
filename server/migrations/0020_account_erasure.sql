-- Deleted accounts whose data is still to be erased. The row goes with the data.
CREATE TABLE account_erasures (
  user_id bigint PRIMARY KEY REFERENCES users,
  -- The email, username, names and address lines to mask in text that outlives the account.
  identifiers text[] NOT NULL,
  next_attempt_at timestamptz NOT NULL
);

CREATE INDEX account_erasures_due ON account_erasures (next_attempt_at);

-- Erasure finds the copies of a user's photos and words in other users' notifications.
CREATE INDEX notifications_photo ON notifications ((listing_photo ->> 'id'));
CREATE INDEX notifications_path ON notifications (path);
