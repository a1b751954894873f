// The text by which a case, and its masked job, are searched: see rules/search.js.

exports.up = (run) =>
  run(String.raw`
    CREATE FUNCTION searched_text(unit_ref text, block text, level int, VARIADIC words text[])
    RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
    BEGIN
      RETURN ' ' || coalesce(unit_ref, concat_ws(' ', 'Blk ' || block,
          CASE WHEN level < 0 THEN 'B' ELSE 'Level ' END || abs(level)))
        || ' ' || regexp_replace(
          lower(normalize(array_to_string(array_remove(words, ''), ' '), NFKD)),
          '[-\u2010-\u2015\u2212\u0300-\u036f''\u0060\u2018\u2019\u02bc]', '', 'g');
    END $$;

    DROP INDEX jobs_search;
    ALTER TABLE defects DROP search_text;
    ALTER TABLE defects ADD search_text text GENERATED ALWAYS AS (searched_text(
      unit_ref, block, level, common_area, room, category, item, location_note)) STORED;

    -- A short pending list keeps both searches and the write that empties it quick.
    CREATE INDEX defects_search ON defects USING gin (search_text gin_trgm_ops)
      WITH (gin_pending_list_limit = 256);
    -- This must match JobService's searched text.
    CREATE INDEX jobs_search ON defects USING gin (searched_text(unit_ref, block, level,
      masked_common_area, masked_room, masked_category, masked_item, masked_note) gin_trgm_ops)
      WITH (gin_pending_list_limit = 256) WHERE contractor_id IS NOT NULL;
  `);
