-- Up Migration

-- Clients choose record ids, so every key starts with family_id. `version` is the family's version
-- at the row's last change. Author columns have no foreign key, since records outlive accounts.

CREATE TABLE children (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 30),
  birth_year smallint NOT NULL CHECK (birth_year >= 1900),
  interests text[] NOT NULL CHECK (cardinality(interests) <= 5),
  created_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id)
);

CREATE TABLE ideas (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
  category text NOT NULL
    CHECK (category IN ('silly', 'kind', 'messy-free', 'craft', 'food', 'adventure')),
  min_age smallint NOT NULL CHECK (min_age >= 0),
  max_age smallint NOT NULL,
  props text[] NOT NULL,
  steps text[] NOT NULL,
  elf_note text NOT NULL CHECK (char_length(elf_note) <= 280),
  mess text NOT NULL CHECK (mess IN ('low', 'medium', 'high')),
  minutes smallint NOT NULL CHECK (minutes > 0),
  created_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id),
  CHECK (min_age <= max_age)
);
CREATE INDEX ON ideas (family_id, version);

CREATE TABLE day_plans (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  idea_id text,
  spot_title text NOT NULL CHECK (char_length(spot_title) BETWEEN 1 AND 60),
  location text NOT NULL CHECK (char_length(location) <= 40),
  props jsonb NOT NULL CHECK (jsonb_array_length(props) <= 30),
  steps text[] NOT NULL,
  elf_note text NOT NULL CHECK (char_length(elf_note) <= 280),
  status text NOT NULL CHECK (status IN ('planned', 'set', 'done')),
  reminder_at timestamptz,
  hidden_at timestamptz,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id),
  -- Deferred, because two plans share a date halfway through a swap.
  UNIQUE (family_id, date) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON day_plans (family_id, version);

CREATE TABLE photos (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  day_plan_id uuid,
  day_date date,
  -- Not a foreign key: the record usually arrives before its media.
  media_id uuid NOT NULL,
  width smallint CHECK (width > 0),
  height smallint CHECK (height > 0),
  taken_on date NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  child_ids uuid[] NOT NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  is_favorite boolean NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, day_plan_id) REFERENCES day_plans DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON photos (family_id, version);
CREATE INDEX ON photos (day_plan_id, family_id);
CREATE INDEX ON photos (media_id, family_id);

CREATE TABLE crafts (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  child_id uuid,
  age_band text NOT NULL CHECK (age_band IN ('2–3', '4–5', '6–8', '9–12')),
  interests text[] NOT NULL CHECK (cardinality(interests) <= 5),
  difficulty text NOT NULL CHECK (difficulty IN ('easy', 'medium', 'hard')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
  minutes smallint NOT NULL CHECK (minutes > 0),
  materials text[] NOT NULL,
  steps text[] NOT NULL,
  seed integer NOT NULL CHECK (seed >= 0),
  created_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON crafts (family_id, version);

CREATE TABLE craft_artwork (
  family_id uuid NOT NULL,
  id uuid NOT NULL,
  template_svg text NOT NULL,
  preview_svg text,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, id) REFERENCES crafts ON DELETE CASCADE
);

CREATE TABLE coloring_pages (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  id uuid NOT NULL,
  theme text NOT NULL CHECK (theme IN ('elf', 'tree', 'cookies', 'sleigh', 'snow-village')),
  complexity text NOT NULL CHECK (complexity IN ('simple', 'medium', 'detailed')),
  seed integer NOT NULL CHECK (seed >= 0),
  created_at timestamptz NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id)
);
CREATE INDEX ON coloring_pages (family_id, version);

CREATE TABLE coloring_page_artwork (
  family_id uuid NOT NULL,
  id uuid NOT NULL,
  svg text NOT NULL,
  PRIMARY KEY (family_id, id),
  FOREIGN KEY (family_id, id) REFERENCES coloring_pages ON DELETE CASCADE
);

CREATE TABLE tombstones (
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  kind text NOT NULL
    CHECK (kind IN ('children', 'ideas', 'dayPlans', 'photos', 'crafts', 'coloringPages')),
  id uuid NOT NULL,
  deleted_by uuid NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (family_id, id, kind)
);
CREATE INDEX ON tombstones (family_id, version);
