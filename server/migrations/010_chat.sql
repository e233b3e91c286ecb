-- Up Migration

CREATE TABLE chat_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  room text NOT NULL,
  author_id uuid NOT NULL REFERENCES members,
  -- Null once deleted: the text is kept nowhere.
  body text,
  sent_at timestamptz NOT NULL
);

CREATE INDEX chat_messages_room ON chat_messages (room, id);
CREATE INDEX chat_messages_author ON chat_messages (author_id);

CREATE TABLE chat_reports (
  message_id bigint NOT NULL REFERENCES chat_messages ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES members,
  reason text NOT NULL,
  is_open boolean NOT NULL DEFAULT true,
  PRIMARY KEY (message_id, reporter_id)
);

CREATE INDEX chat_reports_open ON chat_reports (message_id) WHERE is_open;
CREATE INDEX chat_reports_reporter ON chat_reports (reporter_id);

CREATE TABLE chat_blocks (
  blocker_id uuid NOT NULL REFERENCES members,
  blocked_id uuid NOT NULL REFERENCES members,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX chat_blocks_blocked ON chat_blocks (blocked_id);

CREATE TABLE chat_moderations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL CHECK (action IN ('delete', 'dismiss', 'mute', 'unmute')),
  -- Null once the moderator is erased.
  moderator_id uuid REFERENCES members,
  member_id uuid NOT NULL REFERENCES members,
  message_id bigint,
  minutes integer,
  done_at timestamptz NOT NULL
);

CREATE INDEX chat_moderations_member ON chat_moderations (member_id, id);
CREATE INDEX chat_moderations_moderator ON chat_moderations (moderator_id);

CREATE INDEX members_muted ON members (muted_until) WHERE muted_until IS NOT NULL;
