-- A new code replaces the user's previous one for the same purpose.
CREATE TABLE verification_codes (
  user_id bigint NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('email_verification', 'password_reset')),
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- Mail to an address that the account no longer has. A row is deleted once it is sent.
CREATE TABLE former_address_emails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  recipient text NOT NULL,
  subject text NOT NULL,
  text text NOT NULL
);
