-- Up Migration

-- The bytes of an account's live records, and of all of them. Every write keeps both up to date.
ALTER TABLE accounts
  ADD live_bytes bigint NOT NULL DEFAULT 0,
  ADD total_bytes bigint NOT NULL DEFAULT 0;

UPDATE accounts SET (live_bytes, total_bytes) = (
  SELECT coalesce(sum(octet_length(body)) FILTER (WHERE deleted_at IS NULL AND NOT purged), 0),
    coalesce(sum(octet_length(body)), 0)
  FROM records WHERE account_id = accounts.id);

-- The columns are rate-limiter-flexible's. Unlogged, so that counting never waits for the disk.
CREATE UNLOGGED TABLE account_rates (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
