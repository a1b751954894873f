// Unit types and their floor plans, a pin on a defect, and marks on a photo.

exports.up = (run) =>
  run(`
    -- A plan never changes, so that a pin stays true. A new drawing is a new row.
    CREATE TABLE plans (
      storage_key uuid PRIMARY KEY REFERENCES media,
      development_id uuid NOT NULL REFERENCES developments,
      width int NOT NULL,
      height int NOT NULL
    );

    CREATE TABLE unit_types (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      development_id uuid NOT NULL REFERENCES developments,
      name text NOT NULL,
      -- Rooms of the catalogue, by name. None stands for all of them.
      rooms text[] NOT NULL DEFAULT '{}',
      plan_key uuid REFERENCES plans,
      mirrored_plan_key uuid REFERENCES plans,
      UNIQUE (development_id, name)
    );

    ALTER TABLE units
      ADD unit_type_id uuid REFERENCES unit_types,
      ADD mirrored boolean NOT NULL DEFAULT false;
    CREATE INDEX units_of_type ON units (unit_type_id) WHERE unit_type_id IS NOT NULL;

    -- { x, y }, and the { storageKey, width, height } of the plan that it is on.
    ALTER TABLE defects ADD pin jsonb, ADD plan jsonb;
    CREATE INDEX jobs_on_plan ON defects ((plan ->> 'storageKey'), firm_id) WHERE plan IS NOT NULL;

    ALTER TABLE photos ADD marks jsonb;
  `);
