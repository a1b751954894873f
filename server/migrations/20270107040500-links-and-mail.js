// Links are remembered after they end, staff can issue reset links, and mail has a queue.

exports.up = (run) =>
  run(`
    ALTER TABLE invite_codes ADD ended_at timestamptz;
    CREATE INDEX invite_codes_shown ON invite_codes (shown_to) WHERE ended_at IS NULL;
    -- Set when its link ended because whoever was shown it left, until staff get another.
    ALTER TABLE invites ADD lost_link boolean NOT NULL DEFAULT false;

    WITH ended AS (
      UPDATE invite_codes c SET ended_at = now() FROM invites i
      WHERE i.id = c.invite_id AND c.shown_to IS NOT NULL AND NOT EXISTS (
        SELECT FROM memberships m
        WHERE m.user_id = c.shown_to AND m.development_id = i.development_id AND m.ended_at IS NULL)
      RETURNING i.id)
    UPDATE invites SET lost_link = true WHERE id IN (TABLE ended);

    ALTER TABLE password_resets ADD ended_at timestamptz, ADD shown_to uuid REFERENCES users;
    CREATE INDEX ON password_resets (user_id);

    CREATE TABLE issued_resets (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      development_id uuid NOT NULL REFERENCES developments,
      issued_by uuid NOT NULL REFERENCES users,
      at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON issued_resets (user_id, at);
    CREATE TRIGGER permanent BEFORE UPDATE OR DELETE OR TRUNCATE ON issued_resets
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

    -- A mail is written when it is sent, from what it is about, so no link is ever stored.
    CREATE TABLE mails (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      kind text NOT NULL,
      about text NOT NULL,
      development_id uuid REFERENCES developments,
      urgent boolean NOT NULL DEFAULT false,
      state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
      problem text,
      tries int NOT NULL DEFAULT 0,
      queued_at timestamptz NOT NULL DEFAULT now(),
      due_at timestamptz NOT NULL DEFAULT now(),
      claimed_until timestamptz,
      UNIQUE (kind, about)
    );
    CREATE INDEX mails_in_line ON mails (urgent DESC, due_at) WHERE state = 'queued';

    -- Has its one row while the mail server is taking no mail.
    CREATE TABLE mail_pause (
      id boolean PRIMARY KEY DEFAULT true CHECK (id),
      problem text NOT NULL,
      tries int NOT NULL DEFAULT 1,
      until timestamptz NOT NULL
    );

    -- The first release did not record why a mail failed.
    INSERT INTO mails (kind, about, development_id, state, queued_at)
    SELECT 'invite', id, development_id, mail_state, expires_at - interval '14 days'
    FROM invites WHERE mail_state IS NOT NULL;
    ALTER TABLE invites DROP mail_state, DROP mail_tries, DROP mail_due_at;

    ALTER TABLE receipts ADD at timestamptz NOT NULL DEFAULT now(),
      ADD outcome_dropped boolean NOT NULL DEFAULT false;
    CREATE INDEX receipts_with_outcome ON receipts (at) WHERE outcome IS NOT NULL;
    CREATE INDEX messages_by_age ON messages (at);
  `);
