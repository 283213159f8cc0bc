-- The reports about one target, which a moderator decides together.
CREATE TABLE report_cases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  target_type text NOT NULL
    CHECK (target_type IN ('item', 'user', 'review', 'message', 'show', 'show_message')),
  target_id bigint NOT NULL,
  author_id bigint NOT NULL REFERENCES users,
  -- A further party: a review's subject, or the host of a show message.
  related_user_id bigint REFERENCES users,
  report_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  decision text CHECK (decision IN ('dismiss', 'remove', 'suspend')),
  decision_reason text NOT NULL DEFAULT '',
  decided_at timestamptz,
  CHECK ((decision IS NULL) = (decided_at IS NULL))
);

CREATE UNIQUE INDEX report_cases_open_target ON report_cases (target_type, target_id)
  WHERE decision IS NULL;
CREATE INDEX report_cases_open ON report_cases (id) WHERE decision IS NULL;
CREATE INDEX report_cases_author ON report_cases (author_id);

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  case_id bigint NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  reporter_id bigint NOT NULL REFERENCES users,
  reason text NOT NULL,
  details text NOT NULL CHECK (char_length(details) <= 1000),
  -- A snapshot of the target, which its author can edit or delete afterwards.
  evidence jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (case_id, reporter_id)
);

CREATE INDEX reports_reporter ON reports (reporter_id);

-- The listings that a suspension took off sale, and that lifting it restores.
CREATE TABLE suspended_items (
  item_id bigint PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  seller_id bigint NOT NULL REFERENCES users
);

CREATE INDEX suspended_items_seller ON suspended_items (seller_id);
CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;
