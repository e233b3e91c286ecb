-- Up Migration

ALTER TABLE members ADD COLUMN longest_streak_days integer NOT NULL DEFAULT 0;

-- One turn of an operator's schedule: a coin drop, a mission or a race.
CREATE TABLE rounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('drops', 'missions', 'races')),
  series_id text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  planned_at timestamptz NOT NULL,
  -- What it pays and asks for. Fixed once it has started.
  terms jsonb NOT NULL,
  UNIQUE (kind, series_id, starts_at)
);

CREATE INDEX rounds_ending ON rounds (kind, ends_at);

-- Who has claimed a drop is in the ledger, whose entry has the drop's id as its ref_id.
CREATE TABLE coin_drops (
  id uuid PRIMARY KEY REFERENCES rounds ON DELETE CASCADE,
  claims integer NOT NULL DEFAULT 0,
  announced boolean NOT NULL DEFAULT false
);

-- No foreign keys: every partner callback writes here, and each would lock the mission's one row.
CREATE TABLE mission_progress (
  member_id uuid NOT NULL,
  mission_id uuid NOT NULL,
  surveys integer NOT NULL,
  offers integer NOT NULL,
  coins bigint NOT NULL,
  daily_bonuses integer NOT NULL,
  paid boolean NOT NULL DEFAULT false,
  PRIMARY KEY (member_id, mission_id)
) WITH (fillfactor = 85);
