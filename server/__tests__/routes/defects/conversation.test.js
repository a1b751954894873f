// Comments: who reads each, by text and by photo, and how a question holds a case.

const { randomUUID } = require("node:crypto");
const { LIMITS } = require("../../../../rules/limits");
const db = require("../../../database");
const { follow } = require("../../support/changes");
const { common, defectIn, messagesOf, move, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { addPerson, makeSite } = require("../../support/site");

useServer();
let site, owner, staff, contractor;
beforeAll(async () => {
  site = await makeSite();
  ({ owner, staff, contractor } = site);
});

const write = (from, defect, to, fields) =>
  move(site[from], defect, "comment", { to, note: "The tile is loose", ...fields });

const ask = (from, defect, to) => write(from, defect, to, { question: true }).expect(200);

async function commentsFor(person, { id }) {
  if (person.role !== "contractor") {
    return (await person.get(`/defects/${id}`).expect(200)).body.defect.comments;
  }
  const { notes } = (await person.get(`/jobs/${id}`).expect(200)).body;
  return notes.filter(({ kind }) => kind === "comment");
}

async function isListed({ id }, filters) {
  const { defects } = (await staff.get("/defects", { ...filters, limit: 200 }).expect(200)).body;
  return defects.some((defect) => defect.id === id);
}

/** The side that a case waits on, which the queue's filter must agree with. */
async function waitsOn(defect) {
  const { waitingOn } = await reread(site, defect);
  for (const side of ["owner", "contractor", "staff"]) {
    expect([side, await isListed(defect, { waitingOn: side })]).toEqual([side, side === waitingOn]);
  }
  return waitingOn;
}

test.each([
  ["owner", "staff", ["owner", "staff"]],
  ["owner", "contractor", ["owner", "staff", "contractor"]],
  ["contractor", "staff", ["staff", "contractor"]],
  ["contractor", "owner", ["owner", "staff", "contractor"]],
  ["staff", "owner", ["owner", "staff"]],
  ["staff", "contractor", ["staff", "contractor"]],
  ["staff", "staff", ["staff"]],
])("what %s writes to %s is read by %j", async (from, to, readers) => {
  const defect = await defectIn(site, "assigned");
  const key = await upload(site[from]);
  await write(from, defect, to, { photoKeys: [key] }).expect(200);
  const { copyKey } = await db.row("SELECT copy_key FROM media WHERE storage_key = $key", { key });

  for (const role of ["owner", "staff", "contractor"]) {
    const [person, reads] = [site[role], readers.includes(role)];
    const ownKey = role === "contractor" ? copyKey : key;
    const expected = { authorRole: from, to, text: "The tile is loose", mine: role === from };
    expect(await commentsFor(person, defect)).toMatchObject(
      reads ? [{ ...expected, photos: [{ storageKey: ownKey }] }] : [],
    );
    await person.get(`/media/${ownKey}`).expect(reads ? 200 : 404);
    if (!reads) for (const each of [key, copyKey]) await person.get(`/media/${each}`).expect(404);
  }
  if (from !== "contractor") await contractor.get(`/media/${key}`).expect(404);
  for (const path of ["contractor-view", "contractor-words"]) {
    const { text } = await owner.get(`/defects/${defect.id}/${path}`).expect(200);
    expect(text.includes("loose")).toBe(readers.length === 3);
  }
  expect((await reread(site, defect)).photos).toEqual([
    expect.objectContaining({ phase: "before" }),
  ]);
  expect((await contractor.get(`/jobs/${defect.id}`)).body.job.photos).toHaveLength(1);
});

test("the contractor gets masked words that can be hidden further, and ready ones whole", async () => {
  const defect = await defectIn(site, "assigned");
  const key = await upload(owner);
  const note = "Loose at night, call 9123 4567";
  await write("owner", defect, "contractor", { note, photoKeys: [key] }).expect(200);
  await write("owner", defect, "contractor", { ready: "markedWithTape" }).expect(200);
  await move(owner, defect, "hideWords", { words: ["night", "tape"] }).expect(200);
  await move(owner, defect, "withholdPhoto", { storageKey: key, withheld: true }).expect(200);

  expect(await commentsFor(contractor, defect)).toMatchObject([
    { text: "Loose at [hidden], call [hidden]", ready: null, photos: [] },
    { text: "It is marked with tape.", ready: "markedWithTape" },
  ]);
  expect((await commentsFor(owner, defect))[0]).toMatchObject({ text: note });
  const sql = "SELECT id FROM audit_entries a WHERE a::text ILIKE '%loose%'";
  expect(await db.rows(sql)).toEqual([]);
});

test("the owner reads a contractor under the firm's name, and only staff learn who wrote", async () => {
  const defect = await defectIn(site, "assigned");
  await write("contractor", defect, "owner", { note: "Is it for Farouk?" }).expect(200);
  const [[forOwner], [forStaff], [own]] = [
    await commentsFor(owner, defect),
    await commentsFor(staff, defect),
    await commentsFor(contractor, defect),
  ];
  expect(forOwner).toMatchObject({ firmName: defect.contractorName, text: "Is it for Farouk?" });
  expect(JSON.stringify(forOwner)).not.toMatch(new RegExp(`${contractor.id}|authorName`));
  expect(forStaff).toMatchObject({ authorId: contractor.id, authorName: "Test contractor" });
  expect(own.text).toBe("Is it for Farouk?");
});

test("what a firm told staff, and the questions that it asked, stay behind", async () => {
  const { otherContractor } = site;
  const defect = await defectIn(site, "assigned");
  const key = await upload(contractor);
  await write("contractor", defect, "staff", { photoKeys: [key], question: true }).expect(200);
  await write("contractor", defect, "owner", { note: "Which tile, Farouk?" }).expect(200);
  await ask("owner", defect, "contractor");
  await move(staff, defect, "assign", { contractorId: otherContractor.id }).expect(200);

  expect(await commentsFor(otherContractor, defect)).toMatchObject([
    { text: "Which tile, [hidden]?", earlierFirm: true },
    { authorRole: "owner" },
  ]);
  await otherContractor.get(`/media/${key}`).expect(404);
  expect((await reread(site, defect)).questions).toEqual([{ from: "owner", to: "contractor" }]);
  await write("contractor", defect, "staff").expect(404);
});

test("what a firm tells staff stays in that firm, and an answer reaches whoever asked", async () => {
  const { developmentId } = site;
  const workmate = await addPerson("contractor", { developmentId, companyName: "Ace Tiling" });
  const main = await addPerson("contractor", { developmentId, companyName: "Keystone" });
  await staff.patch(`/firms/${contractor.firmId}`, { parentId: main.firmId }).expect(200);
  const defect = await defectIn(site, "assigned");
  const [ofFirm, ofMain] = [await upload(contractor), await upload(main)];
  const say = (person, to, fields) =>
    move(person, defect, "comment", { to, ...fields }).expect(200);
  await say(contractor, "staff", { note: "Tile", photoKeys: [ofFirm] });
  await say(main, "staff", { note: "Grout", photoKeys: [ofMain] });
  await say(main, "owner", { note: "Door", question: true });
  await say(owner, "contractor", { note: "Wall" });

  const textsFor = async (person) => (await commentsFor(person, defect)).map(({ text }) => text);
  expect(await textsFor(workmate)).toEqual(["Tile", "Door", "Wall"]);
  expect(await textsFor(main)).toEqual(["Grout", "Door", "Wall"]);
  expect((await commentsFor(owner, defect))[0].firmName).toBe("Keystone");
  await workmate.get(`/media/${ofFirm}`).expect(200);
  await workmate.get(`/media/${ofMain}`).expect(404);
  await main.get(`/media/${ofFirm}`).expect(404);
  expect((await messagesOf(main))[0]).toMatch(/^The owner answered/);
});

test("a question holds the case until its addressee answers the asker, and the target stays", async () => {
  for (const person of [owner, contractor]) await person.post("/messages/read").expect(200);
  const defect = await defectIn(site, "assigned");
  await ask("contractor", defect, "owner");
  expect(await waitsOn(defect)).toBe("owner");
  expect(await isListed(defect, { unanswered: true })).toBe(true);
  expect((await messagesOf(owner))[0]).toMatch(/^The contractor has a question about/);

  await write("owner", defect, "staff").expect(200);
  await write("staff", defect, "contractor").expect(200);
  expect(await waitsOn(defect)).toBe("owner");

  await write("owner", defect, "contractor").expect(200);
  expect(await waitsOn(defect)).toBe("contractor");
  expect(await isListed(defect, { unanswered: true })).toBe(false);
  expect((await reread(site, defect)).targetDate).toBe(defect.targetDate);
  expect((await messagesOf(owner))[0]).toMatch(/no longer wait/);
  expect((await messagesOf(contractor))[0]).toMatch(/^The owner answered the question about/);
});

test("a second question does not lose the first, and a move of status ends both", async () => {
  const defect = await defectIn(site, "assigned");
  await ask("contractor", defect, "owner");
  await ask("owner", defect, "staff");
  expect(await waitsOn(defect)).toBe("staff");
  expect((await contractor.get(`/jobs/${defect.id}`)).body.facts[0].questions).toEqual([
    { from: "contractor", to: "owner" },
  ]);
  await write("staff", defect, "owner").expect(200);
  expect(await waitsOn(defect)).toBe("owner");
  await move(contractor, defect, "start").expect(200);
  expect(await waitsOn(defect)).toBe("contractor");
});

test("a closed case waits on a question too, and no case waits on a contractor that it lacks", async () => {
  const [closed, lodged] = [await defectIn(site, "closed"), await defectIn(site, "lodged")];
  await ask("owner", closed, "staff");
  await ask("owner", lodged, "contractor");
  expect([await waitsOn(closed), await waitsOn(lodged)]).toEqual(["staff", "staff"]);
});

test.each([
  ["staff", "contractor", "wrongTrade", null],
  ["owner", "contractor", "noAccess", null],
  ["owner", "contractor", "wrongTrade", "wrongTrade"],
  ["staff", "owner", "noAccess", "noAccess"],
  ["contractor", "staff", "noAccess", "noAccess"],
])("%s writing to %s leaves Can't do (%s) as %s", async (from, to, reason, left) => {
  const defect = await defectIn(site, "assigned");
  await move(contractor, defect, "cantDo", { reason }).expect(200);
  await write(from, defect, to).expect(200);
  expect((await reread(site, defect)).blockedReason).toBe(left);
});

test("a comment from an earlier round is accepted, once however often it is sent", async () => {
  const defect = await defectIn(site, "done");
  await move(owner, defect, "reject", { note: "Still loose" }).expect(200);
  const request = { round: 1, requestId: randomUUID(), photoKeys: [await upload(contractor)] };
  await write("contractor", defect, "owner", request).expect(200);
  await write("contractor", defect, "owner", request).expect(200);
  expect(await commentsFor(owner, defect)).toHaveLength(1);
});

test("only a comment's readers hear of it", async () => {
  const defect = await defectIn(site, "assigned");
  const feeds = await Promise.all([staff, owner, contractor].map((person) => follow(person)));
  await write("staff", defect, "staff").expect(200);
  expect(await feeds[0].news()).toContainEqual({ kind: "defect", id: defect.id });
  for (const feed of feeds.slice(1)) expect(await feed.news()).toEqual([]);
});

test("a comment needs an addressee, something to say, and room", async () => {
  const [defect, shared] = [
    await defectIn(site, "assigned"),
    await defectIn(site, "assigned", common(site)),
  ];
  await write("owner", defect, "owner").expect(422);
  await write("contractor", defect, "contractor").expect(422);
  await write("contractor", shared, "owner").expect(422);
  await write("owner", defect, "staff", { note: " " }).expect(422);
  await write("owner", defect, "staff", { note: "a".repeat(LIMITS.noteLength + 1) }).expect(422);
  await write("owner", defect, "staff", { note: "", photoKeys: [await upload(owner)] }).expect(200);

  await db.rows(
    `INSERT INTO comments (id, defect_id, round, kind, author_id, author_role, addressee, question, text, at)
     SELECT gen_random_uuid(), defect_id, round, kind, author_id, author_role, addressee, question, text, at
     FROM comments, generate_series(2, ${LIMITS.commentsPerCase}) WHERE defect_id = $id`,
    { id: defect.id },
  );
  expect((await write("owner", defect, "staff").expect(409)).body.code).toBe("tooManyComments");
});
