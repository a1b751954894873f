// A defect's sticker number, its masked copy, and both in the searched texts: see rules/search.js.

exports.up = (run) =>
  run(`
    DROP INDEX jobs_search, defects_hidden;
    ALTER TABLE defects DROP search_text, ADD sticker text, ADD masked_sticker text;
    ALTER TABLE defects ADD search_text text GENERATED ALWAYS AS (searched_text(unit_ref, block,
      level, common_area, room, category, item, location_note, '[' || sticker || ']')) STORED;

    CREATE INDEX defects_search ON defects USING gin (search_text gin_trgm_ops)
      WITH (gin_pending_list_limit = 256);
    -- This must match JobService's searched text.
    CREATE INDEX jobs_search ON defects USING gin (searched_text(unit_ref, block, level,
      masked_common_area, masked_room, masked_category, masked_item, masked_note,
      '[' || masked_sticker || ']') gin_trgm_ops)
      WITH (gin_pending_list_limit = 256) WHERE firm_id IS NOT NULL;
    -- This must match the queue's "hidden" filter.
    CREATE INDEX defects_hidden ON defects (development_id, due_on, case_number)
      WHERE photo_hidden OR notes_hidden OR strpos(masked_note || masked_category || masked_item
        || coalesce(masked_room, masked_common_area, '') || coalesce(masked_sticker, ''),
        '[hidden]') > 0;
    ANALYZE defects;
  `);
