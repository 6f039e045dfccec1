-- Up Migration
-- Times are milliseconds since 1970.

CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  head bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  mark bigint NOT NULL DEFAULT 0,
  used_at bigint NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at bigint NOT NULL
);

CREATE TABLE counters (
  key text PRIMARY KEY,
  count integer NOT NULL,
  ends_at bigint NOT NULL
);

-- Bodies are text, and ids are JSON strings, because jsonb refuses NUL and half an emoji.
-- A key is the account's id and then the record's. Were they two columns, the planner could look
-- an id up by scanning the whole of a new account.
-- Every write holds the account's lock, so a foreign key would only check each row again.
CREATE TABLE records (
  account_id bigint NOT NULL,
  stamp bigint NOT NULL,
  deleted_at bigint,
  purged boolean NOT NULL,
  key text COLLATE "C" PRIMARY KEY,
  owning_shoot text COLLATE "C",
  body text NOT NULL
);
-- Compressing long notes would take a third of the time of writing them.
ALTER TABLE records ALTER body SET STORAGE EXTERNAL, SET (toast_tuple_target = 8160);
CREATE INDEX ON records (account_id, stamp);
CREATE INDEX ON records (deleted_at) WHERE deleted_at IS NOT NULL;
