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

    CREATE TABLE invites (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      code_hash text NOT NULL UNIQUE,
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
      CHECK ((role = 'owner') = (unit_id IS NOT NULL))
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      refresh_hash text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
  `);
