-- A row for each seller in holiday mode. `items.is_paused` copies it for the partial indexes.
CREATE TABLE listing_pauses (
  seller_id bigint PRIMARY KEY REFERENCES users,
  created_at timestamptz NOT NULL
);

-- Apart from `items`, so that sending an item's alerts holds no lock that a checkout needs.
CREATE TABLE price_drop_alerts (
  item_id bigint PRIMARY KEY REFERENCES items,
  last_notified_at timestamptz NOT NULL
);

-- Price guidance reads the latest sales that match a term query.
CREATE INDEX items_sold ON items (id) WHERE status = 'sold';
CREATE INDEX items_sold_terms ON items USING gin (search_terms) WITH (fastupdate = off)
  WHERE status = 'sold';
