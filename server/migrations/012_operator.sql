-- Up Migration

-- Every change made with the sayworth command. Members appear by id alone.
CREATE TABLE operator_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz NOT NULL,
  operator text NOT NULL,
  action text NOT NULL,
  details text[] NOT NULL
);
