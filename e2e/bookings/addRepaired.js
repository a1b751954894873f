// Fills a unit with repaired defects, for a long report.

const { randomUUID } = require("node:crypto");
const sharp = require("sharp");

const ROOMS = ["Balcony", "Bedroom 2", "Kitchen", "Living room", "主卧室"];

/**
 * The photos are all different, and as hard to compress as real ones. The slow steps come before the
 * assignment, from which the server starts to read every photo for writing.
 */
module.exports = async function addRepaired({ unit, owner, staff, contractor }, count) {
  const noise = { type: "gaussian", mean: 128, sigma: 14 };
  const photo = () =>
    sharp({ create: { width: 320, height: 240, channels: 3, noise } })
      .jpeg()
      .toBuffer();
  const repairs = [];
  for (let index = 0; index < count; index++) {
    const [before, after] = await Promise.all([
      photo().then(owner.upload),
      photo().then(contractor.upload),
    ]);
    repairs.push({ id: randomUUID(), before, after });
  }
  for (const [index, { id, before }] of repairs.entries()) {
    await owner.post("/defects", {
      id,
      unitId: unit.id,
      room: ROOMS[index % ROOMS.length],
      locationNote: "陈美玲: behind the door. ".repeat(1 + ((index * 7) % 20)),
      photoKeys: [before],
    });
  }

  const move = (person, path, fields) => person.post(path, { requestId: randomUUID(), ...fields });
  const ids = repairs.map(({ id }) => id);
  await move(staff, "/defects/bulk", { ids, action: "assign", contractorId: contractor.id });
  for (const { id, after } of repairs) {
    const path = `/defects/${id}/transition`;
    await move(contractor, path, { action: "start" });
    await move(contractor, path, { action: "markDone", photoKeys: [after] });
  }
};
