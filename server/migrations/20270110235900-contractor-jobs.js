// All that a contractor can read of a defect. It joins no table of people.

exports.up = (run) =>
  run(`
    DROP VIEW IF EXISTS contractor_jobs;
    CREATE VIEW contractor_jobs AS
    SELECT d.id, d.firm_id, d.contractor_id, d.development_id, d.case_number,
      site.name AS development_name, site.timezone, d.unit_ref, d.block, d.pin, d.plan,
      d.masked_common_area AS common_area, d.level, d.masked_room AS room,
      d.masked_note AS location_note, d.masked_category AS category, d.masked_item AS item,
      d.masked_sticker AS sticker, d.catalogue_item_id IS NULL AS unlisted,
      d.status, d.round, d.target_date, d.visit_at, d.blocked_reason, d.chased_at,
      d.questions, d.closed_how,
      d.offered_times, d.wanted_times, (SELECT access FROM units WHERE id = d.unit_id) AS access,
      (SELECT coalesce(json_agg(photo), '[]') FROM (
        SELECT m.copy_key AS "storageKey", phase, round, marks
        FROM photos JOIN media m USING (storage_key)
        WHERE defect_id = d.id AND NOT m.withheld AND removed_at IS NULL AND comment_id IS NULL
        ORDER BY round, phase DESC, position) photo) AS photos
    FROM defects d JOIN developments site ON site.id = d.development_id;
  `);
