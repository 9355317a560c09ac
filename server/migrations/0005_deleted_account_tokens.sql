-- Up Migration

-- The tokens that an account had when it was deleted, so that its other devices can be told to
-- erase their data. A token is random, so its hash leads to no person or family.
CREATE TABLE deleted_account_tokens (
  token_hash text COLLATE "C" PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deleted_account_tokens (expires_at);
