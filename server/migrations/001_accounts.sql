-- Up Migration

-- A column whose name starts with "sealed" holds JSON under AES-256-GCM, bound
-- to its table, column and row. A "lookup" is a keyed hash. The only clear
-- times are live deadlines, which a job removes once they have passed.

CREATE TABLE data_keys (
  version integer PRIMARY KEY,
  sealed bytea NOT NULL -- the key of all lookups, under this version
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email_lookup bytea UNIQUE, -- null from a deletion request until erasure
  sealed bytea NOT NULL, -- {email, createdAt}
  sealed_password bytea NOT NULL -- the argon2id hash
);

CREATE TABLE devices (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  revoked boolean NOT NULL DEFAULT false,
  password_counts_until timestamptz,
  sealed bytea NOT NULL, -- {model, os, pushToken, createdAt}
  sealed_secret bytea, -- the offline secret
  sealed_seen bytea NOT NULL,
  CHECK (revoked = (sealed_secret IS NULL))
);
CREATE INDEX ON devices (account_id);

-- Anonymous, so that a phone can still be told to wipe itself after erasure.
CREATE TABLE revoked_tokens (token_hash bytea PRIMARY KEY);

-- A sign-up, sign-in or password reset that waits for its mailed code.
CREATE TABLE tickets (
  id text PRIMARY KEY, -- the hash of what the app holds
  purpose text NOT NULL CHECK (purpose IN ('signUp', 'signIn', 'reset')),
  email_lookup bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  sealed bytea NOT NULL -- {email, code, passwordHash}
);

CREATE TABLE key_sets (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('draft', 'current', 'recovery')),
  expires_at timestamptz,
  sealed bytea NOT NULL, -- {salt, hashes, createdAt}
  CHECK ((state = 'current') = (expires_at IS NULL))
);
CREATE INDEX ON key_sets (account_id);
CREATE UNIQUE INDEX ON key_sets (account_id) WHERE state = 'current';

CREATE TABLE emergency_keys (
  lookup bytea PRIMARY KEY,
  set_id uuid NOT NULL REFERENCES key_sets ON DELETE CASCADE,
  place integer NOT NULL, -- among the set's hashes, from 0
  uses text[] NOT NULL DEFAULT '{}' -- the login that spent it, then any repeats
);
CREATE INDEX ON emergency_keys (set_id);

CREATE TABLE budgets (
  lookup bytea PRIMARY KEY,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE outbox (
  id uuid PRIMARY KEY,
  email_lookup bytea NOT NULL,
  retry_at timestamptz NOT NULL DEFAULT '-infinity',
  expires_at timestamptz NOT NULL,
  sealed bytea NOT NULL -- {to, subject, text}
);
