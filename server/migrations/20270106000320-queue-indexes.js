// An index for each way that the queue and the job list are read, so that a page costs the same
// however many defects there are.

exports.up = (run) =>
  run(`
    CREATE INDEX defects_by_status ON defects (development_id, status, due_on, case_number);
    CREATE INDEX defects_by_block ON defects (development_id, block, due_on, case_number);
    CREATE INDEX defects_by_room ON defects (development_id, room, due_on, case_number);
    CREATE INDEX defects_by_category ON defects (development_id, category, due_on, case_number);
    CREATE INDEX defects_by_contractor ON defects (development_id, contractor_id, due_on, case_number);
    CREATE INDEX defects_common ON defects (development_id, due_on, case_number) WHERE is_common;
    CREATE INDEX defects_rework ON defects (development_id, due_on, case_number) WHERE round > 1;
    CREATE INDEX defects_blocked ON defects (development_id, due_on, case_number)
      WHERE blocked_reason IS NOT NULL;
    CREATE INDEX defects_late ON defects (development_id, due_on, case_number) WHERE after_liability;
    CREATE INDEX defects_done_by_target ON defects (development_id, contractor_id)
      WHERE done_on <= target_date;
    CREATE INDEX defects_fixed_first_time ON defects (development_id, contractor_id)
      WHERE due_on = 'infinity' AND round = 1 AND done_on IS NOT NULL;
    -- A short pending list keeps both searches and the write that empties it quick.
    CREATE INDEX defects_search ON defects USING gin (search_text gin_trgm_ops)
      WITH (gin_pending_list_limit = 256);

    -- These must match JobService's order, block and searched text.
    CREATE INDEX jobs_in_order ON defects
      (contractor_id, (status = 'closed'), coalesce(visit_at, 'infinity'), target_date, id);
    CREATE INDEX jobs_by_block ON defects (contractor_id, split_part(unit_ref, ' ', 2),
      (status = 'closed'), coalesce(visit_at, 'infinity'), target_date, id);
    CREATE INDEX jobs_search ON defects USING gin (lower('case ' || case_number::text || ' '
      || coalesce(unit_ref, masked_common_area) || ' ' || coalesce(masked_room, '') || ' '
      || masked_category || ' ' || masked_item || ' ' || masked_note) gin_trgm_ops)
      WITH (gin_pending_list_limit = 256) WHERE contractor_id IS NOT NULL;
  `);
