-- The documents stay with the identity provider. Only the outcome is stored here.
CREATE TABLE identity_verifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'processing' CHECK (
    status IN ('processing', 'in_review', 'passed', 'failed')
  ),
  -- Why the check failed or is in review, from the provider or a moderator.
  reason text,
  created_at timestamptz NOT NULL,
  -- When the job next reads the provider's state.
  next_attempt_at timestamptz,
  CHECK ((next_attempt_at IS NOT NULL) = (status = 'processing'))
);

CREATE INDEX identity_verifications_user ON identity_verifications (user_id, id);
CREATE UNIQUE INDEX identity_verifications_one_live ON identity_verifications (user_id)
  WHERE status <> 'failed';
CREATE INDEX identity_verifications_in_review ON identity_verifications (id)
  WHERE status = 'in_review';
CREATE INDEX identity_verifications_due ON identity_verifications (next_attempt_at)
  WHERE next_attempt_at IS NOT NULL;
