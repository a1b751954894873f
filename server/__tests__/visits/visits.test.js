// Getting into a unit: its access, agreeing a visit, calendar files, and reaching its owners.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const SessionService = require("../../services/access/SessionService");
const { book, openSlot } = require("../support/bookings");
const { follow } = require("../support/changes");
const { common, defectIn, lodge, messagesOf, move, repair, reread } = require("../support/defects");
const { useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer();

const TIMES = ["2098-03-03T02:00:00.000Z", "2098-03-04T06:30:00.000Z", "2098-03-05T01:00:00.000Z"];
let site, staff, owner, contractor, first, second, accessPath;

beforeEach(async () => {
  site = await makeSite();
  ({ staff, owner, contractor } = site);
  [first, second] = [await defectIn(site, "assigned"), await defectIn(site, "inProgress")];
  accessPath = `/units/${site.unit.id}/access`;
});

const offer = (fields) => move(contractor, first, "offerVisit", { times: TIMES, ...fields });
const accept = (visitAt, person = owner, defect = first) =>
  move(person, defect, "acceptVisit", { visitAt });
const fieldOf = async (field, defects = [first, second]) =>
  (await Promise.all(defects.map((defect) => reread(site, defect)))).map((each) => each[field]);
const factsOf = async ({ id }) => (await contractor.get(`/jobs/${id}`).expect(200)).body.facts[0];
const codeOf = async (reply, status) => (await reply.expect(status)).body.code;
const addCoOwner = () =>
  addPerson("owner", { developmentId: site.developmentId, unitId: site.unit.id });

describe("access", () => {
  test("its owner or staff set it, and jobs show it as it changes", async () => {
    expect(await factsOf(first)).toMatchObject({ access: "appointment" });
    const feed = await follow(contractor);
    await owner.put(accessPath, { access: "keyAtOffice" }).expect(200);
    expect(await factsOf(first)).toMatchObject({ access: "keyAtOffice" });
    expect(await feed.news()).toContainEqual({ kind: "defect", id: second.id });
    expect(await messagesOf(owner)).toEqual([]);

    await staff.put(accessPath, { access: "appointment" }).expect(200);
    expect((await owner.get(accessPath)).body).toEqual({ access: "appointment" });
    expect(await messagesOf(owner)).toEqual([expect.stringContaining("by appointment only")]);
    await contractor.put(accessPath, { access: "keyAtOffice" }).expect(403);
    await site.otherOwner.put(accessPath, { access: "keyAtOffice" }).expect(404);
  });

  test("the leave to use the key ends with the last owner's access", async () => {
    const coOwner = await addCoOwner();
    await owner.put(accessPath, { access: "keyAtOffice" }).expect(200);
    await staff.delete(`/memberships/${owner.membershipId}`).expect(200);
    expect(await factsOf(first)).toMatchObject({ access: "keyAtOffice" });
    await staff.delete(`/memberships/${coOwner.membershipId}`).expect(200);
    expect(await factsOf(first)).toMatchObject({ access: "appointment" });
  });

  test("a buyer's unit is by appointment again", async () => {
    await owner.put(accessPath, { access: "keyAtOffice" }).expect(200);
    const owners = [{ email: "buyer@example.com" }];
    expect((await staff.post(`/units/${site.unit.id}/transfer`, { owners })).ok).toBe(true);
    expect(await factsOf(first)).toMatchObject({ access: "appointment" });
  });
});

describe("agreeing a visit", () => {
  test("an offer and its answer cover the firm's open jobs in the unit, and no others", async () => {
    const anotherFirms = await lodge(site);
    await move(staff, anotherFirms, "assign", { contractorId: site.otherContractor.id });
    const nextDoor = { by: site.otherOwner, unitId: site.otherUnit.id };
    const others = [
      anotherFirms,
      await defectIn(site, "assigned", nextDoor),
      await defectIn(site, "done"),
    ];
    await move(contractor, second, "cantDo", { reason: "noAccess" }).expect(200);

    await offer({ times: [TIMES[2], "2098-03-03T10:00+08:00", TIMES[1]] }).expect(200);
    expect(await fieldOf("offeredTimes")).toEqual([TIMES, TIMES]);
    expect(await fieldOf("blockedReason")).toEqual([null, null]);
    expect(await fieldOf("offeredTimes", others)).toEqual([null, null, null]);
    expect((await messagesOf(owner))[0]).toMatch("Times are on offer");

    const later = await defectIn(site, "assigned");
    await accept(TIMES[1], owner, later).expect(200);
    expect(await fieldOf("visitAt", [first, second, later])).toEqual(Array(3).fill(TIMES[1]));
    expect(await fieldOf("visitAt", others)).toEqual([null, null, null]);
    expect(await factsOf(second)).toMatchObject({ offeredTimes: null });
    expect((await messagesOf(contractor))[0]).toMatch("is set for Tue 4 Mar 2098, 2:30 pm");
    expect((await messagesOf(owner))[0]).toMatch("no longer wait for your answer");
  });

  test("an offer has one to three times, none past or on a holiday, and only in a unit", async () => {
    const { developmentId } = site;
    await staff.post("/holidays", { developmentId, date: "2098-03-04", name: "Polling Day" });
    expect(await codeOf(offer(), 422)).toBe("holiday");
    expect(await codeOf(offer({ times: ["2020-03-03T10:00+08:00"] }), 422)).toBe("timePassed");
    await offer({ times: [] }).expect(422);
    await offer({ times: [...TIMES, "2098-03-06T10:00+08:00"] }).expect(422);
    const lobby = await defectIn(site, "assigned", common(site));
    await move(contractor, lobby, "offerVisit", { times: [TIMES[0]] }).expect(403);
    expect(await fieldOf("offeredTimes")).toEqual([null, null]);
  });

  test("only a time on offer can be taken, and not once its day is a holiday", async () => {
    expect(await codeOf(accept(TIMES[0]), 409)).toBe("notOffered");
    await offer().expect(200);
    expect(await codeOf(accept("2098-03-09T10:00+08:00"), 409)).toBe("notOffered");
    const { developmentId } = site;
    await staff.post("/holidays", { developmentId, date: "2098-03-04", name: "Polling Day" });
    expect(await codeOf(accept(TIMES[1]), 422)).toBe("holiday");
    await accept(TIMES[0], site.otherOwner).expect(404);
  });

  test("two co-owners who take different times at once leave one visit", async () => {
    const coOwner = await addCoOwner();
    await offer().expect(200);
    const replies = await Promise.all([accept(TIMES[0]), accept(TIMES[1], coOwner, second)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

    const won = replies.findIndex(({ ok }) => ok);
    expect(await fieldOf("visitAt")).toEqual([TIMES[won], TIMES[won]]);
    expect(replies[1 - won].body.error).toMatch("already been set for");
    expect((await messagesOf([owner, coOwner][1 - won]))[0]).toMatch("is set for");

    await accept(TIMES[won], coOwner).expect(200);
    expect(await codeOf(move(coOwner, first, "askOtherTimes"), 409)).toBe("visitAgreed");
    const { timeline } = await reread(site, first);
    expect(timeline.filter(({ action }) => action === "acceptVisit")).toHaveLength(1);
  });

  test("an offer that is sent again does not undo the owner's answer", async () => {
    const requestId = randomUUID();
    await offer({ requestId }).expect(200);
    await accept(TIMES[0]).expect(200);
    await offer({ requestId }).expect(200);
    expect(await fieldOf("offeredTimes")).toEqual([null, null]);
  });

  test("the owner asks for other times, until the contractor offers them", async () => {
    await offer().expect(200);
    await move(owner, second, "askOtherTimes", { wanted: ["saturday"] }).expect(200);
    expect(await factsOf(first)).toMatchObject({ offeredTimes: null, wantedTimes: ["saturday"] });
    expect((await messagesOf(contractor))[0]).toMatch("Other visit times are asked for");
    await offer().expect(200);
    expect(await fieldOf("wantedTimes")).toEqual([null, null]);
    expect((await messagesOf(contractor))[0]).toMatch("no longer needed");
  });

  test("a visit stands through a new offer, unless it is called off", async () => {
    await move(staff, first, "setVisit", { visitAt: TIMES[0] }).expect(200);
    await offer().expect(200);
    expect(await fieldOf("visitAt")).toEqual([TIMES[0], null]);
    await offer({ callOff: true }).expect(200);
    expect(await fieldOf("visitAt")).toEqual([null, null]);
    expect(await messagesOf(owner)).toContainEqual(expect.stringContaining("is cancelled"));
  });

  test("an offer ends when staff set a visit, the work is done or the job moves", async () => {
    const third = await defectIn(site, "assigned");
    await offer().expect(200);
    await move(staff, first, "setVisit", { visitAt: TIMES[0] }).expect(200);
    await repair(contractor, second);
    await move(staff, third, "assign", { contractorId: site.otherContractor.id }).expect(200);
    expect(await fieldOf("offeredTimes", [first, second, third])).toEqual([null, null, null]);
  });
});

test("the schedule has a unit's visits, or else one row with its earliest target", async () => {
  const rows = async () =>
    (await contractor.get("/exports/schedule.csv")).text.trim().split("\r\n").slice(1);
  await move(staff, first, "setTarget", { targetDate: "2098-04-02", note: "Parts" }).expect(200);
  await move(staff, second, "setTarget", { targetDate: "2098-04-01", note: "Parts" }).expect(200);
  expect(await rows()).toEqual(["Blk 12 #05-34,2098-04-01,no visit set"]);
  await move(staff, first, "setVisit", { visitAt: TIMES[0] }).expect(200);
  expect(await rows()).toEqual(["Blk 12 #05-34,2098-03-03,10:00"]);
});

test("an owner gets a visit or a booking as a calendar file", async () => {
  const fileAt = async (path) =>
    (
      await owner
        .get(path)
        .expect(200)
        .expect("Content-Type", /text\/calendar/)
    ).text;
  const path = `/defects/${second.id}/visit.ics`;
  await owner.get(path).expect(409);
  await offer().expect(200);
  await accept(TIMES[0]).expect(200);
  const visit = await fileAt(path);
  expect(visit).toContain("DTSTART:20980303T020000Z\r\nDTEND:20980303T030000Z");
  expect(visit).toContain("LOCATION:Blk 12 #05-34\\, Tembusu Rise");

  await offer().expect(200);
  await accept(TIMES[1]).expect(200);
  const uidOf = (file) => file.match(/UID:.*/)[0];
  expect(uidOf(await fileAt(path))).toBe(uidOf(visit));

  const { booking } = (await book(owner, await openSlot(site), site.unit).expect(201)).body;
  expect(await fileAt(`/bookings/${booking.id}/booking.ics`)).toContain(
    `DTSTART:${booking.startsAt.replace(/[-:]|\.000/g, "")}`,
  );
});

test("staff see how to reach the owners, when they last came, and what to remind them of", async () => {
  const read = async () => (await staff.get(`/units/${site.unit.id}/owners`).expect(200)).body;
  await owner.patch("/me", { phone: "9123 4567" }).expect(200);
  await offer().expect(200);
  await repair(contractor, first);
  const { refreshToken } = await SessionService.open(owner.id);
  const lastSeenAt = "2026-01-01T00:00:00.000Z";
  await db.rows("UPDATE users SET last_seen_at = $lastSeenAt", { lastSeenAt });

  await owner.get("/me").expect(200);
  const { owners, reminder } = await read();
  expect(owners).toMatchObject([
    { email: owner.email, phone: "9123 4567", lastSeenAt, mailing: "noServer" },
  ]);
  expect(reminder).toMatch(/Blk 12 #05-34.*1 repair is done.*offered times.*\/home$/s);

  await SessionService.refresh(refreshToken);
  expect(Date.now() - Date.parse((await read()).owners[0].lastSeenAt)).toBeLessThan(60_000);
});
