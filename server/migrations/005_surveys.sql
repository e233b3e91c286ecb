-- Up Migration

CREATE SEQUENCE survey_revisions;

CREATE TABLE surveys (
  id text PRIMARY KEY,
  partner_id text NOT NULL,
  -- Both are null while the survey is missing from its partner's feed.
  content json,
  digest text,
  -- Every process follows the catalogue by reading on from the last revision it saw.
  revision bigint NOT NULL UNIQUE DEFAULT nextval('survey_revisions'),
  changed_at timestamptz NOT NULL
);

CREATE INDEX surveys_live ON surveys (partner_id, id) WHERE digest IS NOT NULL;
CREATE INDEX surveys_missing ON surveys (changed_at) WHERE digest IS NULL;

-- Tallied from attempts. Surveys of per-member feeds have figures here, but no row above.
CREATE TABLE survey_figures (
  survey_id text PRIMARY KEY,
  figures jsonb NOT NULL
);

CREATE TABLE survey_profiles (
  member_id uuid PRIMARY KEY REFERENCES members,
  -- Rises with every answer, attempt and hidden survey, so a cached copy can be checked cheaply.
  version integer NOT NULL DEFAULT 1,
  answers jsonb NOT NULL DEFAULT '{}',
  alerts jsonb
);

CREATE TABLE hidden_surveys (
  member_id uuid NOT NULL REFERENCES members,
  survey_id text NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (member_id, survey_id)
);

CREATE TABLE survey_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  reference text NOT NULL UNIQUE,
  member_id uuid NOT NULL REFERENCES members,
  -- The survey as the member saw it, whatever the feed says later.
  survey_id text NOT NULL,
  partner_id text NOT NULL,
  item_id text NOT NULL,
  partner_name text NOT NULL,
  brand_color text NOT NULL,
  title text,
  topic text NOT NULL,
  coins integer NOT NULL,
  minutes double precision NOT NULL,
  exclusion_group text,
  url text NOT NULL,
  questions text[] NOT NULL,
  status text NOT NULL DEFAULT 'started' CHECK (status IN
    ('started', 'awaiting', 'completed', 'screened_out', 'quota_full', 'rejected', 'abandoned')),
  started_at timestamptz NOT NULL,
  -- The start of the present sitting; null while the survey is not open.
  opened_at timestamptz,
  seconds_spent integer NOT NULL DEFAULT 0,
  finished_at timestamptz,
  finished_by text,
  due_at timestamptz,
  partner_status text,
  partner_status_at timestamptz,
  transaction_ref text,
  rating smallint,
  changed_at timestamptz NOT NULL,
  -- What it has added to its survey's figures so far.
  counted_as jsonb,
  UNIQUE (member_id, survey_id)
) WITH (fillfactor = 80);

-- With room on its page and no index on its status, a confirmation changes an attempt without writing to any index.
CREATE INDEX survey_attempts_member ON survey_attempts (member_id, seq, started_at);
CREATE INDEX survey_attempts_open ON survey_attempts (opened_at) WHERE opened_at IS NOT NULL;

-- Attempts that changed since their survey's figures did. A row is added and removed under its attempt's lock.
CREATE TABLE untallied_attempts (attempt_id uuid PRIMARY KEY);
