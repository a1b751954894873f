// When a job was last chased, and which "Can't do" notes were an earlier contractor's.

exports.up = (run) =>
  run(`
    ALTER TABLE defects ADD COLUMN chased_at timestamptz;
    UPDATE defects SET chased_at = latest.at
    FROM (
      SELECT DISTINCT ON (d.id) d.id, a.action, a.at
      FROM defects d JOIN audit_entries a ON a.defect_id = d.id AND a.round = d.round
      WHERE d.status IN ('assigned', 'inProgress') AND a.action IN ('assign', 'cantDo', 'chase')
      ORDER BY d.id, a.seq DESC) latest
    WHERE defects.id = latest.id AND latest.action = 'chase';

    -- What a contractor told staff does not follow the job to the next one.
    ALTER TABLE job_notes ADD COLUMN left_behind boolean NOT NULL DEFAULT false;
    UPDATE job_notes n SET left_behind = true
    FROM defects d JOIN audit_entries a ON a.defect_id = d.id
    WHERE n.kind = 'cantDo' AND d.id = n.defect_id AND a.action = 'cantDo' AND a.at = n.at
      AND a.actor_id IS DISTINCT FROM d.contractor_id;
  `);
