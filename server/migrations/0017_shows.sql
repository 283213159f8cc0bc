CREATE TABLE shows (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  host_id bigint NOT NULL REFERENCES users,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended')),
  share_slug text NOT NULL UNIQUE,
  item_ids bigint[] NOT NULL,
  -- In display order.
  pinned_item_ids bigint[] NOT NULL CHECK (pinned_item_ids <@ item_ids),
  viewer_count integer NOT NULL DEFAULT 0,
  peak_viewer_count integer NOT NULL DEFAULT 0,
  -- NULL for a show that its host starts at once.
  scheduled_at timestamptz,
  started_at timestamptz,
  -- The show ends at this time, unless its host starts it or keeps sending video.
  expires_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text CHECK (end_reason IN ('host', 'moderator', 'timeout')),
  created_at timestamptz NOT NULL,
  CONSTRAINT shows_live_has_start CHECK (status <> 'live' OR started_at IS NOT NULL),
  CONSTRAINT shows_ended_has_reason CHECK ((status = 'ended') = (end_reason IS NOT NULL))
);

CREATE UNIQUE INDEX shows_one_live_per_host ON shows (host_id) WHERE status = 'live';
CREATE INDEX shows_host ON shows (host_id);
CREATE INDEX shows_open ON shows (expires_at) WHERE status <> 'ended';
CREATE INDEX shows_open_items ON shows USING gin (item_ids) WHERE status <> 'ended';

CREATE TABLE show_viewers (
  show_id bigint NOT NULL REFERENCES shows ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  -- Renewed by the process that holds the viewer's socket, so a crash leaves no stale count.
  present_until timestamptz NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (show_id, user_id)
);

CREATE INDEX show_viewers_user ON show_viewers (user_id);

CREATE TABLE show_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  show_id bigint NOT NULL REFERENCES shows ON DELETE CASCADE,
  sender_id bigint NOT NULL REFERENCES users,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 200),
  -- A deleted message still counts towards its sender's rate limit.
  is_deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE INDEX show_messages_show ON show_messages (show_id, id);
CREATE INDEX show_messages_sender ON show_messages (sender_id, created_at);
