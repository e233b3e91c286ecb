-- Up Migration

CREATE TABLE offers (
  -- Derived, so that an offer which leaves a feed and returns is the same offer.
  id uuid PRIMARY KEY GENERATED ALWAYS AS (md5(partner_id || ':' || item_id)::uuid) STORED,
  partner_id text NOT NULL,
  item_id text NOT NULL,
  -- Its place in the partner's feed.
  position integer NOT NULL,
  -- Null for an offer that is open everywhere.
  countries text[],
  terms jsonb NOT NULL
);

CREATE INDEX offers_partner ON offers (partner_id);

CREATE TABLE offer_clicks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL REFERENCES members,
  offer_id uuid NOT NULL,
  item_id text NOT NULL,
  -- The partner and the terms as they were shown. They outlive the offer.
  partner jsonb NOT NULL,
  terms jsonb NOT NULL,
  language text NOT NULL,
  started_at timestamptz NOT NULL,
  last_opened_at timestamptz NOT NULL,
  UNIQUE (member_id, offer_id)
);

CREATE INDEX offer_clicks_member ON offer_clicks (member_id, seq);
