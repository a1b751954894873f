// The queue's orders, the units that each of the staff is triaging, and saved reasons for closing.

/** Open and closed cases are read apart, so each order has an index for each. */
const bothParts = (name, columns) => `
  CREATE INDEX defects_open_by_${name} ON defects (development_id, ${columns}, case_number)
    WHERE due_on < 'infinity';
  CREATE INDEX defects_closed_by_${name} ON defects (development_id, ${columns}, case_number)
    WHERE due_on = 'infinity';`;

const PLACE = `(place_order(block, level, unit_ref, common_area) COLLATE "C")`;

exports.up = (run) =>
  run(`
    CREATE FUNCTION severity_rank(severity text) RETURNS int LANGUAGE sql IMMUTABLE
      RETURN CASE severity WHEN 'high' THEN 0 WHEN 'medium' THEN 1 WHEN 'low' THEN 2 ELSE 3 END;

    -- Block 2 comes before 12 and 12A, a basement before level 1, and common property last.
    CREATE FUNCTION place_order(block text, level int, unit_ref text, common_area text)
      RETURNS text LANGUAGE sql IMMUTABLE
      RETURN CASE WHEN unit_ref IS NULL THEN '1' ELSE '0' END
        || lpad(coalesce(substring(block FROM '^[0-9]+'), '9999'), 4, '0')
        || rpad(coalesce(block, ''), 4)
        || lpad((coalesce(level, 0) + 500)::text, 3, '0')
        || coalesce(lpad(split_part(unit_ref, '-', 2), 4, '0'), left(lower(common_area), 30), '');

    -- These must match services/defects/queueOrders.js.
    ${bothParts("age", "lodged_on")}
    ${bothParts("place", PLACE)}
    ${bothParts("severity", "severity_rank(severity), due_on")}
    -- Blocks are handed over in turn, so one block's cases can lie far down either order.
    ${bothParts("block_age", "block, lodged_on")}
    ${bothParts("block_place", `block, ${PLACE}`)}

    CREATE TABLE triage_desks (
      development_id uuid NOT NULL REFERENCES developments,
      user_id uuid NOT NULL REFERENCES users,
      -- The ids of units, and "common" for common property.
      places jsonb NOT NULL,
      at timestamptz NOT NULL,
      PRIMARY KEY (development_id, user_id)
    );

    -- A development with no row has the starter reasons.
    CREATE TABLE saved_reasons (
      development_id uuid PRIMARY KEY REFERENCES developments,
      reasons jsonb NOT NULL
    );
  `);
