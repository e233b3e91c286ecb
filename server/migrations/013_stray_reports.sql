-- Up Migration

-- The start of an offer's reward key names its click.
CREATE INDEX ledger_entries_click ON ledger_entries (left(reward_key, 42)) WHERE reward_key LIKE 'offer:%';
