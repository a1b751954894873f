// An inspection can arrive long after it was signed, by when some of its marks may no longer fit.

exports.up = (run) =>
  run(`
    -- received_at is null where the record was signed as it arrived.
    ALTER TABLE inspections
      ADD COLUMN received_at timestamptz,
      ADD COLUMN unapplied jsonb NOT NULL DEFAULT '[]';

    INSERT INTO receipts (actor_id, request_id, fingerprint)
    SELECT conducted_by, id, 'inspection ' || unit_id FROM inspections ON CONFLICT DO NOTHING;
  `);
