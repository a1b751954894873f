// The demo's sample data is what real use would have left.

const { SINGAPORE, todayIn } = require("../../../rules/dates");
const { OPEN } = require("../../../rules/statusFlow");
const db = require("../../database");
const ReadingService = require("../../services/covers/ReadingService");
const { DEVELOPMENT_ID: developmentId } = require("../../seeders/demoSite");
const { DEMO_EMAILS } = require("../../seeders/people");
const seedDemo = require("../../seeders/seedDemo");
const { lodge, move } = require("../support/defects");
const { PASSWORD, signIn } = require("../support/openSite");
const { useServer, request, api } = require("../support/server");

// Drawing the demo's pictures takes minutes on a busy machine.
jest.setTimeout(400_000);
useServer();

const people = {};
const statusesOf = (rows) => [...new Set(rows.map(({ status }) => status))].sort();

beforeAll(async () => {
  await seedDemo({ units: 40, defects: 600, password: PASSWORD });
  for (const [role, email] of Object.entries(DEMO_EMAILS))
    people[role] = await signIn(undefined, email);
});

test("it has the size asked for, about 30% open and many of those overdue", async () => {
  const { dashboard } = (await people.staff.get("/dashboard", { developmentId })).body;
  expect((await people.staff.get("/defects/count")).body.count).toBe(600);
  expect(dashboard).toMatchObject({ unitsTotal: 40, unitsHandedOver: 34 });
  expect(dashboard.openDefects / 600).toBeCloseTo(0.3, 1);
  expect(dashboard.overdue).toBeGreaterThan(dashboard.openDefects / 3);
  expect(dashboard.bookingsPerDay.some(({ count }) => count > 0)).toBe(true);
});

test("it shows keys at the office, and visits at each stage of agreeing", async () => {
  const { jobs, facts } = (await people.contractor.get("/jobs", { limit: 200 })).body;
  expect(facts.map(({ access }) => access)).toEqual(
    expect.arrayContaining(["appointment", "keyAtOffice"]),
  );
  expect(facts.some(({ offeredTimes }) => offeredTimes)).toBe(true);
  expect(facts.some(({ wantedTimes }) => wantedTimes)).toBe(true);
  expect(jobs.some(({ visitAt }) => visitAt)).toBe(true);
  const { defects } = (await people.owner.get("/defects", { limit: 200 })).body;
  expect(defects.some(({ offeredTimes }) => offeredTimes)).toBe(true);
});

test("the owner and the contractor have something in every state", async () => {
  const { defects } = (await people.owner.get("/defects", { limit: 200 })).body;
  expect(statusesOf(defects)).toEqual([...OPEN, "closed"].sort());
  expect(defects.some(({ round }) => round > 1)).toBe(true);
  const underNotice = defects.find(
    (each) => each.noticeOn && each.targetDate > each.firstTargetDate,
  );
  expect(underNotice.noticeOn > underNotice.rectifyBy).toBe(true);
  const { jobs } = (await people.contractor.get("/jobs", { limit: 200 })).body;
  expect(statusesOf(jobs)).toEqual(expect.arrayContaining(["assigned", "inProgress", "done"]));
  for (const person of Object.values(people)) {
    expect((await person.get("/messages")).body.unread).toBeGreaterThan(0);
  }
});

test("each role has a question to answer, and staff a dispute to decide", async () => {
  const { defects } = (await people.staff.get("/defects", { unanswered: true })).body;
  const sides = new Set(defects.map(({ waitingOn }) => waitingOn));
  expect([...sides].sort()).toEqual(["contractor", "owner", "staff"]);
  expect((await people.owner.get("/defects/count", { disputed: true })).body.count).toBe(1);
});

test("units have types and plans, and defects are pinned and marked in their own rooms", async () => {
  const { unitTypes } = (await people.staff.get("/unit-types", { developmentId })).body;
  expect(unitTypes.flatMap(({ unitIds }) => unitIds)).toHaveLength(40);
  expect(unitTypes.some(({ mirroredUnitIds }) => mirroredUnitIds.length > 0)).toBe(true);
  const { jobs } = (await people.contractor.get("/jobs", { limit: 200 })).body;
  await request()
    .get(jobs.find(({ pin }) => pin).planUrl)
    .expect(200);
  expect(jobs.some(({ photos }) => photos[0]?.marks)).toBe(true);
  const astray = await db.rows(
    `SELECT FROM defects d JOIN units u ON u.id = d.unit_id JOIN unit_types t ON t.id = u.unit_type_id
     WHERE d.room <> ALL(t.rooms)`,
  );
  expect(astray).toEqual([]);
});

test("every history is an unbroken chain, in the past, that ends at the defect's status", async () => {
  const broken = await db.rows(
    `SELECT * FROM (
       SELECT e.*, d.status, d.lodged_at, lag(to_status) OVER history AS previous,
         lag(at) OVER history AS previous_at, lead(seq) OVER history IS NULL AS is_last
       FROM defects d LEFT JOIN audit_entries e ON e.defect_id = d.id
       WINDOW history AS (PARTITION BY d.id ORDER BY seq)) entry
     WHERE seq IS NULL OR from_status IS DISTINCT FROM previous OR at > now()
       OR at < coalesce(previous_at, lodged_at) OR (is_last AND to_status <> status)`,
  );
  expect(broken).toEqual([]);
});

test("no unit lodges before it has its keys, and no slot is overfilled or miscounted", async () => {
  const early = await db.rows(
    `SELECT id FROM defects d WHERE NOT is_common AND NOT EXISTS (SELECT FROM handover_changes c
       WHERE c.unit_id = d.unit_id AND to_status = 'keysCollected' AND c.at < d.lodged_at)`,
  );
  const miscounted = await db.rows(
    `SELECT id FROM slots s WHERE booked_count > capacity
       OR booked_count <> (SELECT count(*) FROM bookings WHERE slot_id = s.id)`,
  );
  expect({ early, miscounted }).toEqual({ early: [], miscounted: [] });
});

test("the contractor sees masked notes and real photos", async () => {
  const { body, text } = await people.contractor.get("/jobs", { limit: 200 });
  expect(text).toContain("[hidden]");
  expect(text).not.toMatch(/Wei Ming|\+65 8000/);
  const done = body.jobs.find(({ status }) => status === "done");
  expect(done.photos.map(({ phase }) => phase)).toEqual(
    expect.arrayContaining(["before", "after"]),
  );
  for (const { url, thumbnailUrl } of done.photos) {
    await request().get(url).expect(200).expect("Content-Type", "image/jpeg");
    await request().get(thumbnailUrl).expect(200);
  }
});

test("the owner's details in two photos are left for the reader, which covers them", async () => {
  expect(await db.rows("SELECT FROM unread_photos")).toHaveLength(3);
  await ReadingService.run();
  expect(await db.rows("SELECT FROM media WHERE covers <> '[]'")).toHaveLength(2);
}, 120_000);

test("work carries on from where the demo leaves it", async () => {
  const [done] = (await people.owner.get("/defects", { status: "done" })).body.defects;
  await move(people.owner, done, "confirm").expect(200);
  const site = {
    owner: people.owner,
    unit: { id: done.unitId },
    item: { id: done.catalogueItemId },
  };
  const lodged = await lodge(site);
  expect(lodged.caseNumber).toBe(601);
  expect(lodged.targetDate > todayIn(SINGAPORE)).toBe(true);
});

test("a second run keeps the data and sets a new password", async () => {
  const { password, wasThere } = await seedDemo();
  expect(wasThere).toBe(true);
  await api().post("/auth/sign-in", { email: DEMO_EMAILS.staff, password: PASSWORD }).expect(401);
  const staff = await signIn(undefined, DEMO_EMAILS.staff, password);
  expect((await staff.get("/units", { developmentId })).body.units).toHaveLength(40);
});
