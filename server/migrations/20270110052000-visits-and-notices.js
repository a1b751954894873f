// How contractors get into a unit, the times that they and its owners propose, and mailed notices.

exports.up = (run) =>
  run(`
    ALTER TABLE units ADD COLUMN access text NOT NULL DEFAULT 'appointment'
      CHECK (access IN ('appointment', 'keyAtOffice'));

    ALTER TABLE defects
      -- Set while the owner has yet to take one.
      ADD COLUMN offered_times jsonb,
      -- Set while the owner waits for other times: the parts of the week that suit them, if any.
      ADD COLUMN wanted_times jsonb;
    CREATE INDEX defects_by_visit ON defects (visit_at) WHERE visit_at IS NOT NULL;

    ALTER TABLE users
      ADD COLUMN mail_notices boolean NOT NULL DEFAULT true,
      ADD COLUMN last_seen_at timestamptz;
    -- A session lasted 90 days from its last use.
    UPDATE users u SET last_seen_at = greatest(u.created_at,
      (SELECT least(max(expires_at) - interval '90 days', now()) FROM sessions
       WHERE user_id = u.id HAVING count(*) > 0));

    -- When it gained news that no mail has carried. Messages from before this release are not mailed.
    ALTER TABLE messages ADD COLUMN unmailed_since timestamptz;
    CREATE INDEX messages_to_mail ON messages (user_id)
      WHERE unmailed_since IS NOT NULL AND read_at IS NULL;
  `);
