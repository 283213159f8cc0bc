CREATE TABLE saved_searches (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  query text,
  filters jsonb NOT NULL,
  -- `query` and `filters`, compiled as for a search.
  term_query tsquery,
  min_price_minor integer,
  max_price_minor integer,
  -- Every matching item has one of these terms: the search's rarest requirement.
  index_terms text[] NOT NULL,
  -- The latest matches since the user opened the search, newest first.
  new_item_ids bigint[] NOT NULL DEFAULT '{}',
  last_notified_at timestamptz,
  created_at timestamptz NOT NULL
);

CREATE INDEX saved_searches_user ON saved_searches (user_id, id);
CREATE INDEX saved_searches_terms ON saved_searches USING gin (index_terms)
  WITH (fastupdate = off);
