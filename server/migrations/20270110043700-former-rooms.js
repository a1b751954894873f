// The names that a development's rooms had before, as [{ room, former, until }]. Defects keep the
// name that they were lodged with, and this is how the room's present name finds them.

exports.up = (run) =>
  run(`
    ALTER TABLE developments ADD former_rooms jsonb NOT NULL DEFAULT '[]';

    UPDATE developments site SET former_rooms = (
      SELECT coalesce(jsonb_agg(renamed), '[]') FROM (
        SELECT DISTINCT c.room, d.room AS former, now() AS until
        FROM defects d JOIN catalogue_items c ON c.id = d.catalogue_item_id
        WHERE d.development_id = site.id AND NOT EXISTS (
          SELECT FROM catalogue_items WHERE development_id = site.id AND room = d.room)) renamed);
  `);
