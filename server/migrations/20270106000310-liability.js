// Flags each defect that was lodged after its liability period, and keeps the flag true when staff
// enter or change the period's end. It is stored so that the queue can have an index on it.

exports.up = (run) =>
  run(`
    ALTER TABLE defects ADD after_liability boolean NOT NULL DEFAULT false;

    CREATE FUNCTION is_after_liability(d defects) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
    BEGIN
      RETURN (d.lodged_on > coalesce(
        (SELECT liability_ends_on FROM units WHERE id = d.unit_id),
        (SELECT liability_ends_on FROM developments WHERE id = d.development_id))) IS TRUE;
    END $$;

    CREATE FUNCTION flag_new_defect() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.after_liability := is_after_liability(NEW);
      RETURN NEW;
    END $$;
    CREATE TRIGGER liability BEFORE INSERT ON defects
      FOR EACH ROW EXECUTE FUNCTION flag_new_defect();

    -- The trigger's argument is the column of defects that names the changed row.
    CREATE FUNCTION flag_defects_again() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      EXECUTE format(
        'UPDATE defects d SET after_liability = NOT after_liability
         WHERE %I = $1 AND (after_liability OR $2 IS NULL OR lodged_on > $2)
           AND after_liability <> is_after_liability(d)', TG_ARGV[0])
        USING NEW.id, NEW.liability_ends_on;
      RETURN NULL;
    END $$;
    CREATE TRIGGER liability AFTER UPDATE OF liability_ends_on ON units
      FOR EACH ROW WHEN (OLD.liability_ends_on IS DISTINCT FROM NEW.liability_ends_on)
      EXECUTE FUNCTION flag_defects_again('unit_id');
    CREATE TRIGGER liability AFTER UPDATE OF liability_ends_on ON developments
      FOR EACH ROW WHEN (OLD.liability_ends_on IS DISTINCT FROM NEW.liability_ends_on)
      EXECUTE FUNCTION flag_defects_again('development_id');
  `);
