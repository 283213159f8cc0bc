CREATE TABLE moderator_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  moderator_id bigint NOT NULL REFERENCES users,
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id bigint NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX moderator_actions_subject ON moderator_actions (subject_type, subject_id);

-- Cases that the server cannot settle without a person, such as a refund that keeps failing.
CREATE TABLE moderator_flags (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  type text NOT NULL,
  subject_type text NOT NULL,
  subject_id bigint NOT NULL,
  description text NOT NULL,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  UNIQUE (type, subject_type, subject_id)
);

CREATE INDEX moderator_flags_open ON moderator_flags (id) WHERE resolved_at IS NULL;
