// Remembers a renamed room's earlier names, under which its older defects were lodged.

const db = require("../../database");

/** The caller holds the catalogue's lock. */
async function noteRename(developmentId, from, to) {
  const { formerRooms } = await db.row(
    "SELECT former_rooms FROM developments WHERE id = $developmentId",
    { developmentId },
  );
  const renamed = [...formerRooms, { room: from, former: from, until: new Date() }].map((each) =>
    each.room === from ? { ...each, room: to } : each,
  );
  await db.rows("UPDATE developments SET former_rooms = $renamed WHERE id = $developmentId", {
    developmentId,
    renamed: JSON.stringify(renamed),
  });
}

module.exports = { noteRename };
