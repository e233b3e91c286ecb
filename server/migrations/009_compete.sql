-- Up Migration

-- Changes to members' earnings that the scores do not hold yet.
CREATE TABLE score_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  member_id uuid NOT NULL,
  -- Zero and null for a row that only asks for the member to be looked at again.
  coins integer NOT NULL DEFAULT 0,
  confirmed_at timestamptz
);

-- One row. Whoever changes scores raises it first, so they take turns.
CREATE TABLE score_version (version bigint NOT NULL);

INSERT INTO score_version VALUES (0);

CREATE TABLE scores (
  -- A race's id, 'all', or 'today:' or 'week:' with the date on which that board resets.
  board text COLLATE "C" NOT NULL,
  member_id uuid NOT NULL,
  coins bigint NOT NULL,
  reached_at timestamptz,
  PRIMARY KEY (member_id, board)
);

CREATE INDEX scores_ranked ON scores (board, coins DESC, reached_at, member_id);

-- How many of a board's scores have `coins >> shift` equal to `bucket`.
CREATE TABLE score_counts (
  board text COLLATE "C" NOT NULL,
  shift integer NOT NULL,
  bucket bigint NOT NULL,
  members integer NOT NULL,
  PRIMARY KEY (board, shift, bucket)
) WITH (fillfactor = 70);

ALTER TABLE rounds ADD COLUMN prizes_paid boolean NOT NULL DEFAULT false;

CREATE TABLE race_entries (
  race_id uuid NOT NULL REFERENCES rounds ON DELETE CASCADE,
  member_id uuid NOT NULL REFERENCES members,
  PRIMARY KEY (race_id, member_id)
);

CREATE INDEX race_entries_member ON race_entries (member_id);

CREATE TABLE member_achievements (
  member_id uuid NOT NULL REFERENCES members,
  achievement_id text NOT NULL,
  unlocked_at timestamptz NOT NULL,
  claimed_at timestamptz,
  PRIMARY KEY (member_id, achievement_id)
);
