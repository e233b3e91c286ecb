-- Up Migration

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Email and birth date are null only once the member is erased.
  email text UNIQUE,
  birth_date date,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'agent', 'moderator')),
  country text NOT NULL,
  language text NOT NULL,
  survey_languages text[] NOT NULL,
  time_zone text NOT NULL,
  time_zone_changed_at timestamptz,
  previous_time_zone text,
  display_unit text NOT NULL DEFAULT 'coins',
  -- Running totals, written by the ledger alone.
  confirmed_coins bigint NOT NULL DEFAULT 0,
  pending_coins bigint NOT NULL DEFAULT 0,
  lifetime_coins bigint NOT NULL DEFAULT 0,
  confirmed_surveys integer NOT NULL DEFAULT 0,
  wallet_version integer NOT NULL DEFAULT 0,
  streak_days integer NOT NULL DEFAULT 0,
  last_daily_claim date,
  muted_until timestamptz,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  erased_at timestamptz
) WITH (fillfactor = 85);

CREATE INDEX members_staff ON members (role) WHERE role <> 'member';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_member ON sessions (member_id);

CREATE TABLE devices (
  member_id uuid NOT NULL REFERENCES members,
  device_id text NOT NULL,
  last_seen_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, device_id)
);

CREATE INDEX devices_device ON devices (device_id);

CREATE TABLE idempotency_keys (
  member_id uuid NOT NULL,
  key text NOT NULL,
  fingerprint text NOT NULL,
  sealed_reply bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, key)
);

CREATE TABLE mail_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid REFERENCES members,
  sealed_message bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  next_try_at timestamptz NOT NULL,
  expires_at timestamptz
);

CREATE INDEX mail_outbox_due ON mail_outbox (next_try_at);

CREATE TABLE config_sections (
  name text PRIMARY KEY,
  value json NOT NULL
);

-- The shape that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE partner_polls (
  partner_id text NOT NULL,
  feed text NOT NULL,
  -- Counts the polls begun, so that a slow one cannot overwrite a later one.
  begun integer NOT NULL DEFAULT 1,
  stored integer NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  item_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  -- The first few: [{item, problem}].
  skipped json NOT NULL DEFAULT '[]',
  error text,
  PRIMARY KEY (partner_id, feed)
);
