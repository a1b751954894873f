// Which cases each message is about, so that it can count those that still wait and open just them.

exports.up = (run) =>
  run(`
    ALTER TABLE messages
      ADD COLUMN has_cases boolean NOT NULL DEFAULT false,
      -- Set while all of its cases are in one unit.
      ADD COLUMN only_unit_id uuid REFERENCES units ON DELETE SET NULL;

    CREATE TABLE message_cases (
      message_id uuid REFERENCES messages ON DELETE CASCADE,
      defect_id uuid REFERENCES defects ON DELETE CASCADE,
      detail jsonb,
      -- What the message asked for has been done.
      settled boolean NOT NULL DEFAULT false,
      PRIMARY KEY (message_id, defect_id)
    );
    CREATE INDEX message_cases_of_defect ON message_cases (defect_id);

    INSERT INTO message_cases
    SELECT m.id, d.id, m.detail, CASE
        WHEN m.kind IN ('done', 'reminder') THEN d.status <> 'done'
        WHEN m.kind = 'unassigned' THEN d.status <> 'lodged'
        ELSE m.kind = 'cantDo' AND d.blocked_reason IS NULL END
    FROM messages m JOIN defects d ON d.id = m.defect_id;

    -- An owner's unread message about several repairs is about those that wait now.
    INSERT INTO message_cases (message_id, defect_id)
    SELECT m.id, d.id FROM messages m JOIN defects d ON d.unit_id = m.unit_id AND d.status = 'done'
    WHERE m.kind IN ('done', 'reminder') AND m.defect_id IS NULL AND m.read_at IS NULL;

    UPDATE messages m SET has_cases = true,
      only_unit_id = coalesce(unit_id, (SELECT unit_id FROM defects WHERE id = m.defect_id))
    WHERE defect_id IS NOT NULL
      OR kind IN ('done', 'reminder') AND unit_id IS NOT NULL AND read_at IS NULL;
  `);
