CREATE TABLE favourites (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL REFERENCES users,
  item_id bigint NOT NULL REFERENCES items,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (item_id, user_id)
);

CREATE INDEX favourites_user ON favourites (user_id, id) INCLUDE (item_id);

CREATE TABLE follows (
  id bigint GENERATED ALWAYS AS IDENTITY,
  follower_id bigint NOT NULL REFERENCES users,
  seller_id bigint NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (seller_id, follower_id),
  CHECK (follower_id <> seller_id)
);

CREATE INDEX follows_follower ON follows (follower_id, id) INCLUDE (seller_id);
