CREATE TABLE photos (
  id text PRIMARY KEY,
  owner_id bigint NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('listing', 'avatar', 'message', 'claim')),
  blurhash text NOT NULL,
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE INDEX photos_owner ON photos (owner_id);
CREATE INDEX photos_unattached ON photos (created_at) WHERE NOT is_attached;
