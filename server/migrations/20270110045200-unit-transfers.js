// When a unit came to its present owners, if it had others before them.

exports.up = (run) =>
  run(`
    ALTER TABLE units ADD transferred_at timestamptz;

    -- The first day that any present owner had the unit. Null while nobody had it before that.
    CREATE FUNCTION owned_from(unit uuid) RETURNS timestamptz LANGUAGE plpgsql STABLE AS $$
    DECLARE since timestamptz := (
      SELECT min(created_at) FROM memberships WHERE unit_id = unit AND user_id IN (
        SELECT user_id FROM memberships WHERE unit_id = unit AND ended_at IS NULL));
    BEGIN
      RETURN greatest(
        (SELECT transferred_at FROM units WHERE id = unit),
        (SELECT since FROM memberships WHERE unit_id = unit AND created_at < since LIMIT 1));
    END $$;
  `);
