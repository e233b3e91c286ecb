-- Up Migration

CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  number integer GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
  member_id uuid NOT NULL REFERENCES members,
  origin text NOT NULL CHECK (origin IN ('question', 'claim', 'hold')),
  subject text NOT NULL,
  category text NOT NULL,
  language text NOT NULL,
  item jsonb,
  -- The item's reward key in the ledger, or else its kind and id.
  item_key text,
  -- What support and the partner may pay for the item between them.
  reward_coins integer,
  follows_id uuid REFERENCES tickets,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  status_at timestamptz NOT NULL,
  held boolean NOT NULL DEFAULT false CHECK (NOT (held AND status = 'closed')),
  -- Where the reply clock runs from.
  waiting_since timestamptz CHECK (status <> 'open' OR waiting_since IS NOT NULL),
  -- Longest wait first, and of closed tickets the latest first.
  queue_place bigint GENERATED ALWAYS AS (1000 * extract(epoch FROM CASE status
    WHEN 'open' THEN waiting_since - timestamptz 'epoch'
    WHEN 'answered' THEN status_at - timestamptz 'epoch'
    ELSE timestamptz 'epoch' - status_at END)) STORED,
  unanswered_messages integer NOT NULL DEFAULT 0,
  follow_up_at timestamptz,
  reminded boolean NOT NULL DEFAULT false,
  assignee_id uuid REFERENCES members,
  idle_since timestamptz NOT NULL,
  last_message_id uuid,
  preview text NOT NULL DEFAULT '',
  -- Counts its parts: the messages, events and notes.
  last_seq integer NOT NULL,
  -- The newest part that the member can see, and how far they have read.
  news_seq integer NOT NULL,
  read_seq integer NOT NULL DEFAULT 0,
  -- Drawn anew with each piece of news.
  list_place bigint GENERATED ALWAYS AS IDENTITY,
  first_reply_at timestamptz,
  rating smallint CHECK (rating BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX tickets_member ON tickets (member_id, list_place);
CREATE INDEX tickets_queue ON tickets (status, queue_place, number);
CREATE INDEX tickets_open_counts ON tickets (waiting_since) INCLUDE (member_id, assignee_id) WHERE status = 'open';
CREATE INDEX tickets_assignee ON tickets (assignee_id, status, queue_place, number) WHERE assignee_id IS NOT NULL;
CREATE INDEX tickets_item ON tickets (item_key) WHERE item_key IS NOT NULL;
CREATE UNIQUE INDEX tickets_one_claim ON tickets (item_key, category) WHERE origin = 'claim';
CREATE INDEX tickets_claims ON tickets ((item ->> 'surveyId')) WHERE origin = 'claim';
CREATE UNIQUE INDEX tickets_follows ON tickets (follows_id) WHERE follows_id IS NOT NULL;
CREATE INDEX tickets_follow_up ON tickets (follow_up_at) WHERE follow_up_at IS NOT NULL;
CREATE INDEX tickets_first_reply ON tickets (first_reply_at) WHERE first_reply_at IS NOT NULL;

CREATE TABLE ticket_messages (
  id uuid PRIMARY KEY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  seq integer NOT NULL,
  author_id uuid NOT NULL REFERENCES members,
  body text NOT NULL,
  image_ids uuid[] NOT NULL DEFAULT '{}',
  at timestamptz NOT NULL
);

CREATE INDEX ticket_messages_ticket ON ticket_messages (ticket_id, seq);

CREATE TABLE ticket_images (
  id uuid PRIMARY KEY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE INDEX ticket_images_ticket ON ticket_images (ticket_id);

-- No statement behind a member's route reads this table.
CREATE TABLE ticket_notes (
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  seq integer NOT NULL,
  author_id uuid NOT NULL REFERENCES members,
  body text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, seq)
);

-- Rows are only ever added, until erasure takes the whole ticket.
CREATE TABLE ticket_events (
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  seq integer NOT NULL,
  kind text NOT NULL,
  -- Null for what happened by itself.
  actor_id uuid REFERENCES members,
  coins integer,
  until timestamptz,
  assignee_id uuid REFERENCES members,
  -- The country before and after a change.
  countries text[],
  at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, seq)
);

CREATE INDEX ticket_events_credits ON ticket_events (actor_id, at) INCLUDE (coins) WHERE kind = 'credited';

CREATE TABLE ticket_words (
  number integer PRIMARY KEY REFERENCES tickets (number) ON DELETE CASCADE,
  words tsvector NOT NULL
);

-- With a pending list, every search would have to read through it.
CREATE INDEX ticket_words_search ON ticket_words USING gin (words) WITH (fastupdate = off);
