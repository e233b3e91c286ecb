-- Up Migration

-- Keyed digests only: an address is not stored until it has an account.
CREATE TABLE email_codes (
  address_digest text PRIMARY KEY,
  code_digest text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);

CREATE INDEX passkeys_member ON passkeys (member_id);

-- Unlogged, so no write waits for the disk. A crash only ends the prompts that are open.
CREATE UNLOGGED TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- Null for signing in, when nobody is known yet.
  member_id uuid REFERENCES members,
  expires_at timestamptz NOT NULL
);

CREATE INDEX members_awaiting_erasure ON members (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;
