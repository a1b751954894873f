// Firms, which hold the jobs that single contractors held. Each contractor joins the firm of their
// company name, or is a firm of one.

exports.up = (run) =>
  run(String.raw`
    CREATE FUNCTION firm_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
      RETURN nullif(lower(regexp_replace(normalize(name, NFKC), '[\s\u200b-\u200d\ufeff]', '', 'g')), '');

    CREATE TABLE firms (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      development_id uuid NOT NULL REFERENCES developments,
      name text NOT NULL,
      -- firm_key(name), by which invites join. A firm of one goes by its worker's name and has none.
      name_key text,
      -- Its main contractor, which itself has none.
      parent_id uuid REFERENCES firms CHECK (parent_id <> id),
      UNIQUE (development_id, name_key)
    );
    CREATE INDEX ON firms (parent_id);

    ALTER TABLE memberships ADD firm_id uuid REFERENCES firms;
    ALTER TABLE defects ADD firm_id uuid REFERENCES firms;
    ALTER TABLE developments ADD assigns_at_lodgement_by uuid REFERENCES users;
    ALTER TABLE usual_contractors
      ADD firm_id uuid REFERENCES firms,
      -- Empty for the whole category.
      ADD item text NOT NULL DEFAULT '',
      ALTER contractor_id DROP NOT NULL,
      DROP CONSTRAINT usual_contractors_pkey,
      ADD PRIMARY KEY (development_id, category, item);

    CREATE TEMPORARY TABLE workers AS
    SELECT user_id, development_id, joined_at, firm_key(company) AS name_key,
      CASE WHEN firm_key(company) IS NULL THEN display_name ELSE company END AS name,
      first_value(new_id) OVER (
        PARTITION BY development_id, coalesce(firm_key(company), ' ' || user_id)) AS firm_id
    FROM (
      SELECT u.id AS user_id, m.development_id, u.display_name, min(m.created_at) AS joined_at,
        gen_random_uuid() AS new_id,
        coalesce((SELECT i.company_name FROM invites i
          WHERE i.development_id = m.development_id AND i.email = u.email AND i.used_at IS NOT NULL
          ORDER BY i.used_at DESC LIMIT 1), u.company_name) AS company
      FROM memberships m JOIN users u ON u.id = m.user_id
      WHERE u.role = 'contractor' GROUP BY u.id, m.development_id) member;

    INSERT INTO firms (id, development_id, name, name_key)
    SELECT DISTINCT ON (firm_id) firm_id, development_id, name, name_key
    FROM workers ORDER BY firm_id, joined_at;

    DROP INDEX jobs_in_order, jobs_by_block, jobs_search,
      defects_done_by_target, defects_fixed_first_time;

    UPDATE memberships m SET firm_id = w.firm_id FROM workers w
    WHERE (w.user_id, w.development_id) = (m.user_id, m.development_id);
    UPDATE defects d SET firm_id = w.firm_id FROM workers w
    WHERE (w.user_id, w.development_id) = (d.contractor_id, d.development_id);
    UPDATE usual_contractors u SET firm_id = w.firm_id FROM workers w
    WHERE (w.user_id, w.development_id) = (u.contractor_id, u.development_id);
    DROP TABLE workers;
    ALTER TABLE usual_contractors ALTER firm_id SET NOT NULL;

    CREATE INDEX ON memberships (firm_id);
    CREATE INDEX defects_by_firm ON defects (development_id, firm_id, due_on, case_number);
    CREATE INDEX defects_done_by_target ON defects (development_id, firm_id)
      WHERE done_on <= target_date;
    CREATE INDEX defects_fixed_first_time ON defects (development_id, firm_id)
      WHERE due_on = 'infinity' AND round = 1 AND done_on IS NOT NULL;

    -- These must match JobService's order, block and searched text.
    CREATE INDEX jobs_in_order ON defects
      (firm_id, (status = 'closed'), coalesce(visit_at, 'infinity'), target_date, id);
    CREATE INDEX jobs_of_worker ON defects (contractor_id, firm_id,
      (status = 'closed'), coalesce(visit_at, 'infinity'), target_date, id);
    CREATE INDEX jobs_by_block ON defects (firm_id, split_part(unit_ref, ' ', 2),
      (status = 'closed'), coalesce(visit_at, 'infinity'), target_date, id);
    CREATE INDEX jobs_search ON defects USING gin (searched_text(unit_ref, block, level,
      masked_common_area, masked_room, masked_category, masked_item, masked_note) gin_trgm_ops)
      WITH (gin_pending_list_limit = 256) WHERE firm_id IS NOT NULL;
    CREATE INDEX jobs_to_do ON defects (firm_id, target_date) INCLUDE (contractor_id, development_id)
      WHERE status IN ('assigned', 'inProgress');
    ANALYZE defects;
  `);
