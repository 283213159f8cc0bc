-- Every search would scan the pending list that fastupdate keeps.
CREATE INDEX items_active_terms ON items USING gin (search_terms) WITH (fastupdate = off)
  WHERE status = 'active' AND NOT is_paused;
CREATE INDEX items_active_price ON items (price_minor, id) WHERE status = 'active' AND NOT is_paused;
CREATE INDEX items_active_category ON items (category, id) WHERE status = 'active' AND NOT is_paused;
CREATE INDEX items_active_seller ON items (seller_id, id) INCLUDE (category)
  WHERE status = 'active' AND NOT is_paused;
