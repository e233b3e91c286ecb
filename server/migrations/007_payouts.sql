-- Up Migration

CREATE TABLE withdrawals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL REFERENCES members,
  method text NOT NULL,
  title jsonb NOT NULL,
  -- For a gift card: {id, category, brandColor}.
  card jsonb,
  country text NOT NULL,
  coins integer NOT NULL CHECK (coins > 0),
  fee_coins integer NOT NULL,
  per_usd numeric NOT NULL,
  fiat_amount numeric NOT NULL,
  currency text NOT NULL,
  sealed_destination bytea,
  destination_digest text,
  device_id text,
  hold_reason text,
  held boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('requested', 'processing', 'paid', 'failed', 'cancelled')),
  -- The timeline, oldest first: [{status, reason, at}].
  events jsonb NOT NULL,
  -- Null when the operator pays by hand or from stock.
  provider_id text,
  provider_ref text,
  -- Once the provider has the request, it is asked about and never sent again.
  accepted boolean NOT NULL DEFAULT false,
  tries integer NOT NULL DEFAULT 0,
  next_try_at timestamptz,
  sealed_gift bytea,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX withdrawals_member ON withdrawals (member_id, seq);
CREATE UNIQUE INDEX withdrawals_open ON withdrawals (member_id) WHERE status IN ('requested', 'processing');
CREATE INDEX withdrawals_destination ON withdrawals (destination_digest) WHERE status IN ('requested', 'processing', 'paid');
CREATE INDEX withdrawals_device ON withdrawals (device_id) WHERE status IN ('requested', 'processing', 'paid');
CREATE INDEX withdrawals_due ON withdrawals (next_try_at) WHERE next_try_at IS NOT NULL;

CREATE TABLE gift_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id text NOT NULL,
  currency text NOT NULL,
  value numeric NOT NULL,
  -- Outlives the code, so that importing a file again adds nothing.
  digest text NOT NULL UNIQUE,
  -- Moves to the request on delivery.
  sealed_gift bytea,
  withdrawal_id uuid UNIQUE REFERENCES withdrawals
);

CREATE INDEX gift_codes_stock ON gift_codes (card_id, currency, value, id) WHERE withdrawal_id IS NULL;

CREATE TABLE exchange_rates (
  currency text PRIMARY KEY,
  per_usd numeric NOT NULL CHECK (per_usd > 0),
  date date NOT NULL
);

-- For the wallet's graph and filters. A partner's confirmation writes to the first alone.
CREATE INDEX ledger_entries_earnings ON ledger_entries (member_id, confirmed_at) INCLUDE (source, coins) WHERE status = 'confirmed';
CREATE INDEX ledger_entries_unconfirmed ON ledger_entries (member_id, status, seq) WHERE status <> 'confirmed';
CREATE INDEX ledger_entries_own_sources ON ledger_entries (member_id, source, seq) WHERE source NOT IN ('survey', 'offer', 'cashback');
