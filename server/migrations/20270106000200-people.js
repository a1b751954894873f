// Accounts, what they are members of, how they were invited, and their sessions.

exports.up = (run) =>
  run(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      role text NOT NULL CHECK (role IN ('owner', 'staff', 'contractor')),
      display_name text NOT NULL,
      email text NOT NULL UNIQUE,
      phone text,
      company_name text,
      password_hash text,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE memberships (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      development_id uuid NOT NULL REFERENCES developments,
      unit_id uuid REFERENCES units,
      created_at timestamptz NOT NULL DEFAULT now(),
      ended_at timestamptz
    );
    CREATE UNIQUE INDEX memberships_current ON memberships (user_id, development_id, unit_id)
      NULLS NOT DISTINCT WHERE ended_at IS NULL;
    CREATE INDEX ON memberships (unit_id);
    CREATE INDEX ON memberships (development_id, unit_id);

    -- The first staff invite has no email, and one from the command line may have no development.
    CREATE TABLE invites (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text,
      role text NOT NULL CHECK (role IN ('owner', 'staff', 'contractor')),
      development_id uuid REFERENCES developments,
      unit_id uuid REFERENCES units,
      name text,
      company_name text,
      created_at timestamptz NOT NULL DEFAULT now(),
      expires_at timestamptz NOT NULL,
      used_at timestamptz,
      revoked_at timestamptz,
      mail_state text CHECK (mail_state IN ('queued', 'sent', 'failed')),
      mail_tries int NOT NULL DEFAULT 0,
      mail_due_at timestamptz NOT NULL DEFAULT now(),
      CHECK ((role = 'owner') = (unit_id IS NOT NULL))
    );
    CREATE UNIQUE INDEX invites_open ON invites (development_id, email, role, unit_id)
      NULLS NOT DISTINCT WHERE used_at IS NULL AND revoked_at IS NULL;
    CREATE INDEX invites_to_mail ON invites (mail_due_at) WHERE mail_state = 'queued';

    -- A hash cannot be turned back into a link, so each sharing of an invite makes another code.
    CREATE TABLE invite_codes (
      code_hash text PRIMARY KEY,
      invite_id uuid NOT NULL REFERENCES invites ON DELETE CASCADE,
      shown_to uuid REFERENCES users
    );
    CREATE INDEX ON invite_codes (invite_id);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      refresh_hash text NOT NULL UNIQUE,
      previous_hash text UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE password_resets (
      code_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE passkeys (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      credential_id text NOT NULL UNIQUE,
      public_key text NOT NULL,
      counter bigint NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      last_used_at timestamptz
    );
    CREATE INDEX ON passkeys (user_id);

    CREATE TABLE passkey_challenges (
      challenge text PRIMARY KEY,
      purpose text NOT NULL,
      auth_subject text,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE try_counts (
      key_hash text PRIMARY KEY,
      tries int NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `);
