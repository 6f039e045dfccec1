-- Up Migration
-- An address has a live code for each asker, and tries move to the counters.
-- The defaults keep the codes that are live now working.

ALTER TABLE codes
  ADD asker text NOT NULL DEFAULT '',
  ADD asker_only boolean NOT NULL DEFAULT false,
  DROP tries,
  DROP CONSTRAINT codes_pkey,
  ADD PRIMARY KEY (email, asker);
