-- Up Migration

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL REFERENCES members,
  source text NOT NULL,
  ref_id text NOT NULL,
  -- The attempt or offer step whose reward caps partner and support credits together.
  reward_key text,
  title jsonb,
  coins integer NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'reversed')),
  -- Every status so far, oldest first: [{status, coins, reason, at}].
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  UNIQUE (member_id, ref_id, source)
);

CREATE INDEX ledger_entries_member ON ledger_entries (member_id, seq);
CREATE INDEX ledger_entries_reward ON ledger_entries (reward_key) WHERE reward_key IS NOT NULL;
CREATE INDEX ledger_entries_screen_outs ON ledger_entries (member_id, created_at) WHERE source = 'screenout';

CREATE TABLE partner_transactions (
  -- Partner, step and the partner's transaction id; the ref_id of its entries.
  ref_id text PRIMARY KEY,
  -- Null for a reversal that arrived first and named nobody.
  member_id uuid REFERENCES members,
  kind text NOT NULL,
  reward_key text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'reversed')),
  coins integer NOT NULL,
  spent_call_ids text[] NOT NULL
);
