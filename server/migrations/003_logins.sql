-- Up Migration

-- These tables have no foreign keys. Log rows outlive their server and their
-- approver, and a key check would lock one group row from every login.

CREATE SEQUENCE log_position;

CREATE TABLE logins (
  id uuid PRIMARY KEY,
  server_id uuid NOT NULL,
  group_id uuid NOT NULL,
  day integer NOT NULL, -- UTC days since 1970
  position bigint NOT NULL DEFAULT nextval('log_position'),
  address_lookup bytea NOT NULL, -- differs from group to group
  -- The group or the server that an approval opens. Null stays out of trust.
  trust_scope uuid,
  status text NOT NULL CHECK (status IN
    ('pending', 'approved', 'denied', 'expired', 'autoApproved', 'loggedOnly')),
  method text,
  end_reason text,
  decided_by uuid, -- an account
  approver_id uuid, -- a device, or a key set
  sessions integer NOT NULL DEFAULT 1,
  wrong_responses bytea[] NOT NULL DEFAULT '{}', -- their lookups
  new_address boolean NOT NULL,
  quiet boolean NOT NULL DEFAULT false,
  expires_at timestamptz,
  sealed bytea NOT NULL, -- who came from where, to which server, and when
  sealed_decided bytea, -- when a person decided
  sealed_model bytea, -- on which phone
  CHECK ((status = 'pending') = (expires_at IS NOT NULL))
);
CREATE INDEX ON logins (group_id, day, position, id);
CREATE INDEX ON logins (group_id, status, day, position, id);
CREATE INDEX ON logins (server_id, group_id, day, position, id) INCLUDE (status);
CREATE INDEX ON logins (address_lookup, server_id) WHERE status = 'pending';
CREATE INDEX ON logins (decided_by) WHERE decided_by IS NOT NULL;

CREATE VIEW login_details AS
SELECT l.*, g.owner_id, g.sealed AS sealed_group, a.sealed AS sealed_owner
FROM logins l
JOIN groups g ON g.id = l.group_id
JOIN accounts a ON a.id = g.owner_id;

-- How far log_position had come at each minute of a day.
CREATE TABLE timelines (
  day integer PRIMARY KEY,
  sealed bytea NOT NULL
);

CREATE TABLE approved_addresses (
  address_lookup bytea PRIMARY KEY,
  group_id uuid NOT NULL
);

CREATE TABLE used_responses (
  lookup bytea PRIMARY KEY,
  login_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One row for each recent denial or expiry.
CREATE TABLE noise (
  address_lookup bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON noise (address_lookup, expires_at);

CREATE TABLE trust (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  address_lookup bytea NOT NULL,
  scope uuid NOT NULL, -- group_id or server_id
  group_id uuid NOT NULL,
  -- The human approval behind it.
  login_id uuid NOT NULL,
  server_id uuid NOT NULL,
  account_id uuid NOT NULL,
  approver_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (address_lookup, scope)
);
CREATE INDEX ON trust (group_id);

-- Judged when it is used, so an approval that races a revocation earns nothing.
CREATE VIEW standing_trust AS
SELECT t.*
FROM trust t
JOIN servers s ON s.id = t.server_id AND s.group_id = t.group_id
WHERE EXISTS (
  SELECT FROM group_devices d
  WHERE d.id = t.approver_id AND d.group_id = t.group_id
  UNION ALL
  SELECT FROM group_key_sets k
  WHERE k.id = t.approver_id AND k.group_id = t.group_id
);

-- Keeps an older approval that a gate reports late from undoing a denial.
CREATE TABLE distrust (
  address_lookup bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON distrust (address_lookup, expires_at);
