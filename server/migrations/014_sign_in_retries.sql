-- Up Migration

-- The request that used the code, whose own retry is still answered.
ALTER TABLE email_codes ADD spent_by uuid;
