// Fills a unit with repaired defects, for a long report.

const { randomUUID } = require("node:crypto");
const sharp = require("sharp");

const ROOMS = ["Balcony", "Bedroom 2", "Kitchen", "Living room", "主卧室"];

/** The photos are all different, and as hard to compress as real ones. */
module.exports = async function addRepaired({ unit, owner, staff, contractor }, count) {
  const noise = { type: "gaussian", mean: 128, sigma: 14 };
  const photo = () =>
    sharp({ create: { width: 320, height: 240, channels: 3, noise } })
      .jpeg()
      .toBuffer();
  for (let index = 0; index < count; index++) {
    const id = randomUUID();
    const move = (person, action, fields) =>
      person.post(`/defects/${id}/transition`, { action, requestId: randomUUID(), ...fields });
    const [before, after] = await Promise.all([
      photo().then(owner.upload),
      photo().then(contractor.upload),
    ]);
    const locationNote = "陈美玲: behind the door. ".repeat(1 + ((index * 7) % 20));
    await owner.post("/defects", {
      id,
      unitId: unit.id,
      room: ROOMS[index % ROOMS.length],
      locationNote,
      photoKeys: [before],
    });
    await move(staff, "assign", { contractorId: contractor.id });
    await move(contractor, "start");
    await move(contractor, "markDone", { photoKeys: [after] });
  }
};
