-- Up Migration

CREATE TABLE families (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  elf_name text NOT NULL CHECK (char_length(elf_name) BETWEEN 1 AND 30),
  season_start date NOT NULL,
  season_end date NOT NULL,
  past_seasons jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(past_seasons) = 'array'),
  invite_code text NOT NULL UNIQUE CHECK (invite_code ~ '^[A-Z0-9]{6}$'),
  invite_expires_at timestamptz NOT NULL,
  owner_id uuid NOT NULL,
  reminder_time time(0) NOT NULL DEFAULT '21:00',
  favorite_idea_ids text[] NOT NULL DEFAULT '{}',
  excluded_idea_ids text[] NOT NULL DEFAULT '{}',
  has_pets boolean NOT NULL DEFAULT false,
  avoided_foods text[] NOT NULL DEFAULT '{}',
  prefers_quick_school_nights boolean NOT NULL DEFAULT false,
  night_assignments jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(night_assignments) = 'object'),
  storage_spot text NOT NULL DEFAULT '' CHECK (char_length(storage_spot) <= 120),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The current sync cursor is "version.version_tag".
  version integer NOT NULL DEFAULT 0,
  version_tag text NOT NULL DEFAULT '',
  CHECK (season_end - season_start BETWEEN 0 AND 59)
);

CREATE TABLE memberships (
  user_id uuid PRIMARY KEY REFERENCES users,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  -- now() is the start of the transaction, which precedes the wait for the family's lock.
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (family_id, user_id)
);

ALTER TABLE families ADD CONSTRAINT families_owner_is_member
  FOREIGN KEY (id, owner_id) REFERENCES memberships (family_id, user_id)
  DEFERRABLE INITIALLY DEFERRED;

-- Every cursor ever issued. After a restore, version numbers repeat but tags do not.
CREATE TABLE family_versions (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  version integer NOT NULL,
  tag text NOT NULL,
  PRIMARY KEY (family_id, version)
);

-- The outcome of each operation. A client may retry after any time offline, so none expires.
CREATE TABLE receipts (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  user_id uuid NOT NULL,
  idempotency_key text COLLATE "C" NOT NULL,
  base_version integer NOT NULL,
  rejection jsonb,
  displaced_plan jsonb,
  PRIMARY KEY (family_id, user_id, idempotency_key)
);
