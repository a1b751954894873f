// Indexes for two reads that staff's screens repeat at every change.

exports.up = (run) =>
  run(`
    -- This must match searchClause.js.
    CREATE INDEX defects_by_door ON defects (split_part(unit_ref, '#', 2), unit_ref);
    -- This must match the queue's "waitingOn" filter for staff.
    CREATE INDEX defects_for_staff ON defects (development_id, due_on, case_number)
      WHERE (due_on < 'infinity' OR questions IS NOT NULL OR disputed_at IS NOT NULL)
        AND (status = 'lodged' OR blocked_reason IS NOT NULL OR status = 'done' AND is_common
          OR questions IS NOT NULL OR disputed_at IS NOT NULL)
        AND CASE WHEN questions IS NOT NULL THEN questions -> -1 ->> 'to' = 'staff'
          WHEN disputed_at IS NOT NULL THEN true
          ELSE status = 'lodged' OR blocked_reason IS NOT NULL OR status = 'done' AND is_common END;
    ANALYZE defects;
  `);
