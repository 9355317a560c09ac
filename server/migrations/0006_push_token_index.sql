-- Up Migration

-- A hash index, because a token can be longer than a B-tree entry.
CREATE INDEX ON users USING hash (push_token);
