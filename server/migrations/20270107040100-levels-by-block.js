// A level is inspected block by block. A mark with no block is for what lies outside the blocks.

exports.up = (run) =>
  run(`
    ALTER TABLE level_inspections
      ADD COLUMN block text,
      DROP CONSTRAINT level_inspections_pkey,
      ADD UNIQUE NULLS NOT DISTINCT (development_id, block, level);
  `);
