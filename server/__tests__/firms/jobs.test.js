// A firm's workers and its main contractor at work on the same jobs.

const { randomUUID } = require("node:crypto");
const contractorDigest = require("../../services/cron/contractorDigest");
const { join } = require("../support/access");
const { dayAhead } = require("../support/bookings");
const { follow, kindsOf } = require("../support/changes");
const { defectIn, lodge, messagesOf, move, reread, upload } = require("../support/defects");
const { jobIdsOf, makeSiteWithFirms } = require("../support/firms");
const { useServer } = require("../support/server");

useServer();

let site, staff, owner, contractor, workmate, main, sibling, otherContractor;

beforeEach(async () => {
  site = await makeSiteWithFirms();
  ({ staff, owner, contractor, workmate, main, sibling, otherContractor } = site);
});

async function jobOf({ firmId }, fields) {
  const defect = await lodge(site);
  return (await move(staff, defect, "assign", { firmId, ...fields }).expect(200)).body.defect;
}

const kindsFor = async (person) =>
  (await person.get("/messages")).body.messages.map(({ kind }) => kind).sort();
const remove = (person) => staff.delete(`/memberships/${person.membershipId}`).expect(200);
const bulk = (person, request) =>
  person.post("/defects/bulk", { requestId: randomUUID(), ...request });

describe("assigning", () => {
  test("a firm's job reaches all its workers, and a named one only tells that worker", async () => {
    const anyones = await jobOf(contractor);
    expect(anyones).toMatchObject({ firmName: "Ace Tiling", contractorId: null, workerName: null });
    expect([await kindsFor(contractor), await kindsFor(workmate), await kindsFor(main)]).toEqual([
      ["assigned"],
      ["assigned"],
      [],
    ]);
    await workmate.post("/messages/read");

    const named = await defectIn(site, "assigned");
    expect(named).toMatchObject({ firmId: contractor.firmId, contractorName: "Ace Tiling" });
    expect((await workmate.get("/messages")).body.unread).toBe(0);
    expect(await jobIdsOf(workmate)).toHaveLength(2);
    expect(await jobIdsOf(contractor, { mine: true })).toEqual([named.id]);
    expect(await jobIdsOf(workmate, { mine: true })).toEqual([]);
    const count = async (query) => (await staff.get("/defects/count", query)).body.count;
    expect(await count({ firmId: contractor.firmId })).toBe(2);
    expect(await count({ contractorId: contractor.id })).toBe(1);
    expect(
      (await staff.get("/exports/defects.csv", { developmentId: site.developmentId })).text,
    ).toMatch(/Ace Tiling.*Test contractor/);
  });

  test("a worker must be of the firm, and a firm must have a worker", async () => {
    const defect = await lodge(site);
    await remove(sibling);
    for (const fields of [
      { firmId: contractor.firmId, contractorId: otherContractor.id },
      { firmId: sibling.firmId },
      { firmId: (await makeSiteWithFirms()).contractor.firmId },
      { contractorId: owner.id },
      {},
    ]) {
      expect((await move(staff, defect, "assign", fields)).body.code).toBe("notAContractor");
    }
  });

  test("within a firm a job keeps its status, visit and notes, and its worker unless told", async () => {
    const job = await defectIn(site, "inProgress");
    await move(staff, job, "setVisit", { visitAt: "2098-03-03T02:00:00Z" }).expect(200);
    await move(contractor, job, "cantDo", { reason: "noAccess", note: "Locked" }).expect(200);
    const { firmId } = contractor;
    const after = async (fields) => (await move(staff, job, "assign", fields)).body.defect;

    expect(await after({ firmId })).toMatchObject({ contractorId: contractor.id });
    expect(await after({ contractorId: workmate.id })).toMatchObject({
      status: "inProgress",
      workerName: "Rahim Uddin",
      visitAt: "2098-03-03T02:00:00.000Z",
    });
    expect(await after({ firmId, contractorId: null })).toMatchObject({ contractorId: null });
    expect((await workmate.get(`/jobs/${job.id}`)).body.notes).toHaveLength(1);
  });
});

describe("workers", () => {
  test("take a job, give it to a workmate or take it by starting it", async () => {
    const job = await jobOf(contractor);
    await move(workmate, job, "giveTo", { contractorId: workmate.id }).expect(200);
    await move(contractor, job, "giveTo", { contractorId: contractor.id }).expect(200);
    expect((await messagesOf(workmate))[0]).toMatch(/^A workmate now has Hollow tile/);
    await move(contractor, job, "giveTo", { contractorId: main.id }).expect(422);
    await move(contractor, job, "giveTo", { contractorId: null }).expect(200);
    const { body } = await move(workmate, job, "start").expect(200);

    expect(body.facts).toMatchObject([{ firmId: workmate.firmId, contractorId: workmate.id }]);
    expect((await reread(site, job)).timeline.at(-1).actorName).toBe("Rahim Uddin");
    const { timeline } = (await owner.get(`/defects/${job.id}`)).body.defect;
    expect(timeline.map(({ action }) => action)).toEqual(["lodge", "assign", "start"]);
  });

  test("two who finish one job leave one result and both their photos", async () => {
    const job = await defectIn(site, "inProgress");
    const workers = [contractor, workmate];
    const keys = [await upload(contractor), await upload(workmate)];
    await Promise.all(
      workers.map((each, at) => move(each, job, "markDone", { photoKeys: [keys[at]] }).expect(200)),
    );

    const { status, timeline, photos } = await reread(site, job);
    expect(status).toBe("done");
    expect(timeline.slice(3).map(({ action }) => action)).toEqual(["markDone", "addProof"]);
    const proof = photos.filter(({ phase }) => phase === "after");
    expect(proof.map(({ storageKey }) => storageKey).sort()).toEqual(keys.sort());
    expect(await kindsFor(owner)).toEqual(["done"]);
  });

  test("a workmate's photos are kept after the owner confirms, but not for a later round", async () => {
    const [closed, sentBack] = [await defectIn(site, "closed"), await defectIn(site, "done")];
    await move(owner, sentBack, "reject", { note: "Still hollow" }).expect(200);
    const proof = async () => ({ round: 1, photoKeys: [await upload(workmate)] });

    await move(workmate, closed, "start", { round: 1 }).expect(200);
    await move(workmate, closed, "markDone", await proof()).expect(200);
    const after = await reread(site, closed);
    expect(after).toMatchObject({ status: "closed", closedAt: closed.closedAt });
    expect(after.photos).toHaveLength(3);
    await move(workmate, sentBack, "markDone", await proof()).expect(409);
  });

  test("one who leaves takes no job from the firm, until the last has left", async () => {
    const [started, done] = [await defectIn(site, "inProgress"), await defectIn(site, "done")];
    await remove(contractor);
    const kept = { firmId: workmate.firmId, contractorId: null };
    expect(await reread(site, started)).toMatchObject({ status: "inProgress", ...kept });
    expect(await kindsFor(workmate)).toEqual(["unnamed"]);
    await move(owner, done, "reject", { note: "Still hollow" }).expect(200);
    expect(await reread(site, done)).toMatchObject({ status: "assigned", ...kept });
    expect(await kindsFor(workmate)).toEqual(["returned", "unnamed"]);

    await remove(workmate);
    expect(await reread(site, started)).toMatchObject({ status: "lodged", firmId: null });
  });

  test("one who comes back with another firm keeps nothing of the first", async () => {
    const worker = await join(site, { role: "contractor", companyName: "Ace Tiling" });
    const job = await jobOf(contractor);
    await remove({ membershipId: worker.user.memberships[0].id });
    await join(site, { role: "contractor", companyName: "Bright Paint", email: worker.email });

    await worker.get(`/jobs/${job.id}`).expect(404);
    expect(await messagesOf(worker)).toEqual([]);
  });
});

describe("a main contractor", () => {
  test("pages through its firms' jobs in one order, and counts them", async () => {
    const holders = [sibling, contractor, main, contractor, sibling];
    const ids = [];
    for (const [at, holder] of holders.entries()) {
      ids.push((await jobOf(holder, { targetDate: dayAhead(2 * at - 3) })).id);
    }
    await jobOf(otherContractor);

    const paged = [];
    for (let cursor; cursor !== null;) {
      const { body } = await main.get("/jobs", { status: "open", limit: 2, cursor }).expect(200);
      paged.push(...body.jobs.map(({ id }) => id));
      cursor = body.nextCursor;
    }
    expect(paged).toEqual(ids);
    expect(await jobIdsOf(main, { firmId: sibling.firmId })).toEqual([ids[0], ids[4]]);
    expect(await jobIdsOf(main, { overdue: true })).toEqual(ids.slice(0, 2));
    expect(await jobIdsOf(main, { q: "hollow" })).toEqual(ids);
    expect(await jobIdsOf(main, { firmId: otherContractor.firmId })).toEqual([]);
    const own = await jobIdsOf(main, { firmId: main.firmId });
    expect(await jobIdsOf(main, { own: true })).toEqual(own);
    expect(await jobIdsOf(sibling, { own: true })).toEqual([ids[0], ids[4]]);
    expect(await jobIdsOf(sibling, { firmId: contractor.firmId })).toEqual([]);
    const { workload } = (await main.get("/firms/workload").expect(200)).body;
    expect(workload).toHaveLength(3);
    expect(workload).toContainEqual({ firmId: sibling.firmId, open: 2, overdue: 1, mine: 0 });

    await contractorDigest.run();
    expect((await messagesOf(main))[0]).toMatch("2 overdue, 2 due");
    expect((await messagesOf(workmate))[0]).toMatch("1 overdue, 1 due");
  });

  test("passes many jobs on at once, leaving behind what the first firm told staff", async () => {
    const jobs = [await defectIn(site, "inProgress"), await jobOf(main)];
    const [done, foreign] = [await defectIn(site, "done"), await jobOf(otherContractor)];
    await move(contractor, jobs[0], "cantDo", { reason: "wrongTrade", note: "Joinery" }).expect(
      200,
    );
    const [earlier, later] = [await follow(workmate), await follow(sibling)];

    const ids = [...jobs, done, foreign].map(({ id }) => id);
    const { body } = await bulk(main, { action: "passOn", firmId: sibling.firmId, ids }).expect(
      200,
    );

    expect(body.moved).toBe(2);
    expect(body.refused).toMatchObject([{ code: "wrongStatus" }, { caseNumber: null }]);
    const passed = await reread(site, jobs[0]);
    expect(passed).toMatchObject({
      status: "assigned",
      firmName: "Meranti Joinery",
      contractorId: null,
    });
    expect(passed.timeline.at(-1)).toMatchObject({ action: "passOn", actorName: "Bernard Loh" });
    expect((await sibling.get(`/jobs/${passed.id}`)).body.notes).toEqual([]);
    expect(await messagesOf(sibling)).toEqual(["2 new jobs at Blk 12 #05-34."]);
    await contractor.get(`/jobs/${passed.id}`).expect(404);
    for (const feed of [earlier, later]) {
      expect(await feed.news()).toContainEqual({ kind: "defect", id: passed.id });
    }
  });

  test("does no firm's work for it, and passes only among its own", async () => {
    const job = await jobOf(contractor);
    await move(main, job, "start").expect(403);
    await move(main, job, "giveTo", { contractorId: workmate.id }).expect(403);
    await move(main, job, "passOn", { firmId: otherContractor.firmId }).expect(422);
    await move(contractor, job, "passOn", { firmId: sibling.firmId }).expect(403);
    const { body } = await bulk(main, { action: "close", note: "No", ids: [job.id] }).expect(200);
    expect(body.moved).toBe(0);

    await move(main, job, "passOn", { firmId: main.firmId }).expect(200);
    await move(main, job, "start").expect(200);
  });

  test("hears of its firms' jobs, until a firm is taken from under it", async () => {
    const feed = await follow(main);
    const job = await jobOf(contractor);
    expect(await feed.news()).toEqual([{ kind: "defect", id: job.id }]);

    await staff.patch(`/firms/${contractor.firmId}`, { parentId: null }).expect(200);
    expect(kindsOf(await feed.news())).toContain("access");
    await move(contractor, job, "start").expect(200);
    expect(await feed.news()).toEqual([]);
    await main.get(`/jobs/${job.id}`).expect(404);
  });
});
