-- Up Migration

CREATE TABLE partner_calls (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  partner_id text NOT NULL,
  received_at timestamptz NOT NULL,
  -- The request as JSON text, without the path token. Some partners never retry.
  raw text NOT NULL,
  event jsonb,
  verdict text NOT NULL,
  member_id uuid,
  reward_key text
);

CREATE INDEX partner_calls_member ON partner_calls (member_id) WHERE member_id IS NOT NULL;
