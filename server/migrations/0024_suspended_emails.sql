-- The addresses of the accounts that were deleted while suspended, which no account may take.
CREATE TABLE suspended_emails (
  email_hash bytea PRIMARY KEY
);
