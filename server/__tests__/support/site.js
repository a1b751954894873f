// Developments, units and signed-in people, written straight to the database.

const { randomUUID } = require("node:crypto");
const { normaliseUnit } = require("../../../rules/unitRefs");
const db = require("../../database");
const SessionService = require("../../services/access/SessionService");
const { joinFirm } = require("../../services/firms/firmRows");
const { api } = require("./server");

/** A member who can call the API: `person.get("/defects")`. */
async function addPerson(role, { developmentId, unitId, ...fields }) {
  const user = await db.models.User.create({
    role,
    displayName: `Test ${role}`,
    email: `${randomUUID()}@example.com`,
    ...fields,
  });
  const membership = await db.models.Membership.create({ userId: user.id, developmentId, unitId });
  const firmId = role === "contractor" ? await joinFirm(membership, user, user.companyName) : null;
  const { accessToken } = await SessionService.open(user.id);
  return {
    id: user.id,
    membershipId: membership.id,
    firmId,
    role,
    email: user.email,
    accessToken,
    ...api(accessToken),
  };
}

async function addUnit(developmentId, block, level, unitNo) {
  const parts = normaliseUnit({ block, level, unitNo });
  return (await db.models.Unit.create({ developmentId, ...parts })).get();
}

/** A development with staff, two contractors, two owned units and a catalogue item of 14 days. */
async function makeSite(fields = {}) {
  const { id: developmentId } = await db.models.Development.create({
    name: "Tembusu Rise",
    ...fields,
  });
  const unit = await addUnit(developmentId, "12", 5, "34");
  const otherUnit = await addUnit(developmentId, "14", 11, "01");
  const item = await db.models.CatalogueItem.create({
    developmentId,
    room: "Kitchen",
    category: "Floor",
    item: "Hollow tile",
    repairDays: 14,
  });
  return {
    developmentId,
    unit,
    otherUnit,
    item: item.get(),
    staff: await addPerson("staff", { developmentId }),
    owner: await addPerson("owner", { developmentId, unitId: unit.id }),
    otherOwner: await addPerson("owner", { developmentId, unitId: otherUnit.id }),
    contractor: await addPerson("contractor", { developmentId, companyName: "Ace Tiling" }),
    otherContractor: await addPerson("contractor", { developmentId, companyName: "Bright Paint" }),
  };
}

module.exports = { makeSite, addPerson, addUnit };
