// A case's clocks, the warnings that have been sent about them, and the names that people had before.

exports.up = (run) =>
  run(`
    -- Generated first, because one rewrite of the table is far quicker than updating every row.
    ALTER TABLE defects
      ADD first_target_date date NOT NULL GENERATED ALWAYS AS (target_date) STORED,
      ADD received_on date NOT NULL GENERATED ALWAYS AS (lodged_on) STORED,
      ADD rectify_by date NOT NULL
        GENERATED ALWAYS AS ((lodged_on + interval '1 month')::date) STORED,
      -- Whether this round was marked done by the target that it had then.
      ADD done_by_target boolean GENERATED ALWAYS AS (done_on <= target_date) STORED,
      ADD notice_on date,
      ADD notice_cents int,
      ADD CONSTRAINT whole_notice CHECK ((notice_on IS NULL) = (notice_cents IS NULL));
    ALTER TABLE defects
      ALTER first_target_date DROP EXPRESSION,
      ALTER received_on DROP EXPRESSION,
      ALTER rectify_by DROP EXPRESSION,
      ALTER done_by_target DROP EXPRESSION;

    WITH targets AS (
      SELECT defect_id, seq, (detail ->> 'targetDate')::date AS target_date FROM audit_entries
      WHERE detail ->> 'targetDate' IS NOT NULL
    ), moved AS (
      SELECT defect_id AS id, (array_agg(t.target_date ORDER BY seq))[1] AS first,
        (array_agg(t.target_date ORDER BY seq DESC) FILTER (WHERE seq < (
          SELECT max(seq) FROM audit_entries done
          WHERE done.defect_id = t.defect_id AND done.action = 'markDone')))[1] AS when_done
      FROM targets t
      WHERE defect_id IN (SELECT defect_id FROM targets GROUP BY 1 HAVING count(*) > 1)
      GROUP BY defect_id
    )
    UPDATE defects d SET first_target_date = moved.first, done_by_target = done_on <= when_done
    FROM moved WHERE d.id = moved.id;

    DROP INDEX defects_done_by_target;
    CREATE INDEX defects_done_by_target ON defects (development_id, firm_id) WHERE done_by_target;
    CREATE INDEX defects_by_month ON defects (development_id, rectify_by) WHERE due_on < 'infinity';
    CREATE INDEX defects_under_notice ON defects (development_id, due_on, case_number)
      WHERE notice_on IS NOT NULL;

    CREATE TABLE clock_warnings (
      defect_id uuid REFERENCES defects,
      kind text,
      ends_on date,
      PRIMARY KEY (defect_id, kind, ends_on)
    );

    CREATE TABLE liability_reminders (
      unit_id uuid REFERENCES units ON DELETE CASCADE,
      user_id uuid REFERENCES users,
      ends_on date,
      days_ahead int,
      PRIMARY KEY (unit_id, user_id, ends_on, days_ahead)
    );

    -- Kept apart from the audit trail, which cannot be changed, so that a name can be erased.
    CREATE TABLE former_names (
      user_id uuid REFERENCES users,
      until timestamptz,
      name text NOT NULL,
      PRIMARY KEY (user_id, until)
    );

    CREATE FUNCTION keep_former_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO former_names VALUES (OLD.id, clock_timestamp(), OLD.display_name)
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER former_name AFTER UPDATE OF display_name ON users
      FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name) EXECUTE FUNCTION keep_former_name();

    CREATE FUNCTION name_at(person uuid, moment timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
      SELECT coalesce(
        (SELECT name FROM former_names WHERE user_id = person AND until > moment
          ORDER BY until LIMIT 1),
        (SELECT display_name FROM users WHERE id = person))
    $$;
  `);
