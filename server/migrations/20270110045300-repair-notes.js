// A contractor reads back the note that they left on a repair. The masked copy of each is made
// before the server listens, with all the others from the first release.

exports.up = (run) =>
  run(`
    INSERT INTO job_notes (id, defect_id, round, kind, text, masked_text, at, left_behind)
    SELECT a.id, a.defect_id, a.round, a.action, a.note, '', a.at,
      a.actor_id IS DISTINCT FROM d.contractor_id
    FROM audit_entries a JOIN defects d ON d.id = a.defect_id
    WHERE a.action = 'markDone' AND a.note <> '';
  `);
