-- Up Migration

-- A row means that the image and its thumbnail are on disk. Deleting a family does not cascade
-- here, so that its files cannot be forgotten.
CREATE TABLE media (
  family_id uuid NOT NULL REFERENCES families,
  id uuid NOT NULL,
  -- Null once a photo refers to this media.
  unclaimed_since timestamptz,
  PRIMARY KEY (family_id, id)
);
CREATE INDEX ON media (unclaimed_since) WHERE unclaimed_since IS NOT NULL;

-- Files that are yet to be removed. A row commits with the deletion that caused it, so the removal
-- survives a crash or a failing media directory.
CREATE TABLE media_deletions (
  family_id uuid NOT NULL,
  media_id uuid NOT NULL,
  PRIMARY KEY (family_id, media_id)
);
