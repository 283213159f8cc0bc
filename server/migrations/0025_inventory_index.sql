-- A seller's counts by status then read the index alone.
DROP INDEX items_seller;
CREATE INDEX items_seller ON items (seller_id, id) INCLUDE (status, checkout_id);
