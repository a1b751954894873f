// A caller may be kept between requests, and must then always equal one that is read afresh.

const db = require("../../database");
const Caller = require("../../services/Caller");
const ChangeFeed = require("../../services/changes/ChangeFeed");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let site;
beforeEach(async () => (site = await makeSite()));

const known = (role) => ChangeFeed.current.callers.ofUser(site[role].id);

test.each([
  ["staff", "UPDATE memberships SET ended_at = now() WHERE user_id = $id"],
  ["owner", "UPDATE developments SET timezone = 'Asia/Tokyo' WHERE id = $developmentId"],
  ["owner", "UPDATE units SET transferred_at = now() WHERE id = $unitId"],
  [
    "owner",
    `INSERT INTO memberships (user_id, development_id, unit_id, created_at, ended_at)
     VALUES ($otherOwnerId, $developmentId, $unitId, '2020-01-01', '2021-01-01')`,
  ],
  ["contractor", "UPDATE firms SET parent_id = $firmId WHERE id = $otherFirmId"],
])("the %s's caller follows at once: %s", async (role, sql) => {
  const before = await known(role);
  await db.rows(sql, {
    id: site[role].id,
    developmentId: site.developmentId,
    unitId: site.unit.id,
    otherOwnerId: site.otherOwner.id,
    firmId: site.contractor.firmId,
    otherFirmId: site.otherContractor.firmId,
  });
  const after = await known(role);
  expect(after).not.toEqual(before);
  expect(after).toEqual(await Caller.ofUser(site[role].id));
});

test("a session that has ended is refused by the very next request", async () => {
  await site.owner.get("/messages").expect(200);
  await db.rows("DELETE FROM sessions WHERE user_id = $id", { id: site.owner.id });
  await site.owner.get("/messages").expect(401);
});
