CREATE TABLE reviews (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id bigint NOT NULL REFERENCES orders,
  author_id bigint NOT NULL REFERENCES users,
  subject_id bigint NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) <= 500),
  created_at timestamptz NOT NULL,
  -- A removed review keeps its row, so that its author cannot write another.
  removed_at timestamptz,
  UNIQUE (order_id, author_id)
);

CREATE INDEX reviews_subject ON reviews (subject_id, id) WHERE removed_at IS NULL;
CREATE INDEX reviews_author ON reviews (author_id);
