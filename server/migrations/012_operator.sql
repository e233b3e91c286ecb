-- Up Migration

-- Every change made with the sayworth command. Members appear by id alone.
CREATE TABLE operator_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz NOT NULL,
  operator text NOT NULL,
  action text NOT NULL,
  details text[] NOT NULL
);

-- Tells the DATA_KEY that this database was first used with from any other.
CREATE TABLE data_key (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  digest text NOT NULL
);
