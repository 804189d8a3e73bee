-- Up Migration

CREATE TABLE groups (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES accounts, -- null from deletion until erasure
  mode text NOT NULL DEFAULT 'strict'
    CHECK (mode IN ('strict', 'permissive', 'disabled')),
  offline_window_sec integer NOT NULL,
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  sealed bytea NOT NULL -- {name, createdAt}
);
CREATE INDEX ON groups (owner_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  account_id uuid REFERENCES accounts, -- null while invited
  email_lookup bytea NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'member')),
  position bigint GENERATED ALWAYS AS IDENTITY,
  sealed bytea NOT NULL, -- {email}
  UNIQUE (group_id, email_lookup)
);
CREATE UNIQUE INDEX ON memberships (account_id, group_id);
CREATE INDEX ON memberships (email_lookup) WHERE account_id IS NULL;

CREATE VIEW group_devices AS
SELECT m.group_id, d.id, d.account_id, d.sealed, d.sealed_secret
FROM memberships m
JOIN devices d ON d.account_id = m.account_id AND NOT d.revoked;

CREATE VIEW group_key_sets AS
SELECT m.group_id, s.id, s.account_id, s.sealed
FROM memberships m
JOIN key_sets s ON s.account_id = m.account_id AND s.state = 'current';

CREATE TABLE enrollment_codes (
  lookup bytea PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);

CREATE TABLE servers (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups,
  secret_hash bytea NOT NULL UNIQUE,
  held_revision text,
  guard text CHECK (guard IN ('ok', 'gaps', 'off', 'pamMissing')),
  position bigint GENERATED ALWAYS AS IDENTITY,
  sealed bytea NOT NULL, -- {name, enrolledAt, releaseToken}
  sealed_report bytea NOT NULL, -- {hostname, findings}
  sealed_contact bytea NOT NULL
);
CREATE INDEX ON servers (group_id);

-- Anonymous, so that it can outlive erasure for a server that was switched off.
CREATE TABLE released_servers (
  secret_hash bytea PRIMARY KEY,
  sealed bytea NOT NULL -- the release token
);
