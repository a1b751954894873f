// People's choices about what contractors read, and which rules made the stored masked copies.

exports.up = (run) =>
  run(`
    -- The version of the rules behind every masked copy. With no row, they are the first release's.
    CREATE TABLE masking_rules (
      only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
      version int NOT NULL,
      -- Until this is true, only the cases up to the next two columns have been masked by it.
      finished boolean NOT NULL,
      development_id uuid NOT NULL,
      case_number int NOT NULL
    );

    -- Names and numbers that an owner or staff asked to keep from contractors.
    CREATE TABLE unit_people (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
      entry text NOT NULL,
      listed_by uuid NOT NULL REFERENCES users,
      listed_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX unit_people_of_unit ON unit_people (unit_id);

    -- Words that someone hid or uncovered, in every text of one case.
    CREATE TABLE word_choices (
      defect_id uuid NOT NULL REFERENCES defects,
      words text NOT NULL,
      hidden boolean NOT NULL,
      chosen_by uuid NOT NULL REFERENCES users,
      PRIMARY KEY (defect_id, words)
    );

    ALTER TABLE job_notes ADD reworded text, ADD reworded_by uuid REFERENCES users;

    ALTER TABLE defects
      ADD notes_hidden boolean NOT NULL DEFAULT false,
      ADD photo_hidden boolean NOT NULL DEFAULT false;
    UPDATE defects SET photo_hidden = true WHERE id IN (
      SELECT defect_id FROM photos JOIN media m USING (storage_key)
      WHERE removed_at IS NULL AND (m.withheld OR m.covers <> '[]'));
    CREATE FUNCTION flag_hidden_note() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE defects SET notes_hidden = true WHERE id = NEW.defect_id AND NOT notes_hidden;
      RETURN NULL;
    END $$;
    CREATE TRIGGER flag_hidden AFTER INSERT ON job_notes FOR EACH ROW
      WHEN (strpos(NEW.masked_text, '[hidden]') > 0) EXECUTE FUNCTION flag_hidden_note();

    -- This must match the queue's "hidden" filter.
    CREATE INDEX defects_hidden ON defects (development_id, due_on, case_number)
      WHERE photo_hidden OR notes_hidden OR strpos(masked_note || masked_category || masked_item
        || coalesce(masked_room, masked_common_area, ''), '[hidden]') > 0;
  `);
