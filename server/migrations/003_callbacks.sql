-- Up Migration

CREATE TABLE partner_calls (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  partner_id text NOT NULL,
  endpoint text NOT NULL DEFAULT '',
  received_at timestamptz NOT NULL,
  -- The request as JSON text, without the path token. Some partners never retry.
  raw text NOT NULL,
  event jsonb,
  verdict text NOT NULL,
  problem text,
  member_id uuid,
  reward_key text
);

CREATE INDEX partner_calls_member ON partner_calls (member_id) WHERE member_id IS NOT NULL;
CREATE INDEX partner_calls_unsettled ON partner_calls (verdict, id)
  WHERE verdict NOT IN ('applied', 'repeated', 'test', 'dismissed');
CREATE INDEX partner_calls_age ON partner_calls USING brin (received_at);

-- What each signature was first seen to vouch for, as two digests. Never pruned: that would let it be used again.
CREATE TABLE partner_signatures (
  signed_text text COLLATE "C" PRIMARY KEY,
  meaning text NOT NULL
);
