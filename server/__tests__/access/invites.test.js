const { randomUUID } = require("node:crypto");
const Papa = require("papaparse");
const db = require("../../database");
const {
  accept,
  codeOf,
  expireAll,
  invite,
  join,
  membershipPath,
  newEmail,
  paste,
  preview,
  statusesOf,
} = require("../support/access");
const { lodge, move } = require("../support/defects");
const { useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer();

let site;
let here;
beforeEach(async () => {
  site = await makeSite();
  here = { developmentId: site.developmentId };
});

const listed = async () => (await site.staff.get("/invites", here)).body.invites;
const act = (action, { id }) => site.staff.post(`/invites/${id}/${action}`);

describe("one invite", () => {
  test("sharing keeps earlier links, reissuing ends them, and accepting ends all", async () => {
    const first = await invite(site);
    const shared = (await act("share", first)).body.invite;
    await preview(first.code).expect(200);
    await preview(shared.code).expect(200);

    const reissued = (await act("reissue", first)).body.invite;
    await preview(first.code).expect(410);
    await preview(shared.code).expect(410);

    const spare = (await act("share", first)).body.invite;
    await accept(reissued.code).expect(201);
    await preview(spare.code).expect(410);
    await act("reissue", first).expect(409);
  });

  test("the list gives each state and no link", async () => {
    const expired = await invite(site);
    await expireAll("invites");
    await act("share", expired).expect(409);
    const revoked = await invite(site);
    await act("revoke", revoked).expect(200);
    await accept(revoked.code).expect(410);
    await join(site);
    await invite(site);

    const invites = await listed();
    expect(invites.map(({ state }) => state)).toEqual([
      "waiting",
      "accepted",
      "revoked",
      "expired",
    ]);
    expect(invites.filter(({ code, link }) => code || link)).toEqual([]);
  });

  test("inviting someone again renews their invite, but not its expired link", async () => {
    const first = await invite(site, { name: "Mei" });
    await expireAll("invites");
    expect(await invite(site, { email: first.email })).toMatchObject({
      id: first.id,
      name: "Mei",
      state: "waiting",
    });
    await preview(first.code).expect(410);
  });

  test("it needs the right kind of place", async () => {
    const send = (fields) => site.staff.post("/invites", { ...here, email: newEmail(), ...fields });
    await send({ role: "owner" }).expect(422);
    await send({ role: "contractor", unitId: site.unit.id }).expect(422);
    await send({ role: "owner", unitId: (await makeSite()).unit.id }).expect(404);
    await send({ role: "contractor", email: site.contractor.email }).expect(409);
  });
});

describe("a pasted list", () => {
  const importList = (text, role) => paste(site.staff, "/invites/import", { ...here, role }, text);

  test("is refused whole, with each bad line named", async () => {
    const { body } = await importList(
      `Unit,Name,Email\n#05-34,A,${site.contractor.email}\n#05-34,B,b@example.com\n14 #09-09,C,c@example.com`,
    ).expect(422);
    expect(body.problems).toEqual([
      { line: 2, error: expect.stringContaining("another role") },
      { line: 4, error: expect.stringContaining("not in this development") },
    ]);
    expect(await listed()).toEqual([]);
  });

  test("can be pasted again as it grows", async () => {
    const list = `12,5,34,Mei,${site.owner.email}\n12,5,34,Wei,wei@example.com`;
    const first = (await importList(list).expect(201)).body;
    expect(first).toMatchObject({
      skipped: 1,
      invites: [{ name: "Wei", unitRef: "Blk 12 #05-34" }],
    });
    const second = (await importList(`${list}\n14,11,1,Raj,raj@example.com`)).body;
    expect(second).toMatchObject({ skipped: 2, invites: [{ name: "Raj" }] });
    await accept(first.invites[0].code).expect(201);
  });

  test("sent twice under one id, it reports the same invites both times", async () => {
    const query = { ...here, requestId: randomUUID() };
    const send = () => paste(site.staff, "/invites/import", query, "#05-34,a@a.sg\n#11-01,b@a.sg");
    const replies = await Promise.all([send().expect(201), send().expect(201)]);
    for (const { body } of replies) {
      expect([body.invites.length, body.skipped]).toEqual([2, 0]);
      await preview(body.invites[0].code).expect(200);
      expect(JSON.stringify(await db.rows("TABLE receipts"))).not.toContain(body.invites[0].code);
    }
    expect(await listed()).toHaveLength(2);
  });

  test("invites joint owners, and hides their names and phones from contractors", async () => {
    const { body } = await importList(
      "Unit,Purchaser 1,Email 1,Purchaser 2,Email 2,Purchaser 3,Contact No\n" +
        "#05-34,Tan Mei,mei@example.com,Lim Wei,wei@example.com,Hidayah Koh,3120 2400",
    ).expect(201);
    expect(body.invites.map(({ name }) => name)).toEqual(["Tan Mei", "Lim Wei"]);

    const defect = await lodge(site, { locationNote: "Crack seen by hidayah, 3120 2400" });
    await move(site.staff, defect, "assign", { contractorId: site.contractor.id }).expect(200);
    const { job } = (await site.contractor.get(`/jobs/${defect.id}`).expect(200)).body;
    expect(job.locationNote).toContain("Crack");
    expect(job.locationNote).not.toMatch(/hidayah|3120|2400/);
  });

  test("gives contractors their company", async () => {
    const { body } = await importList(`Ravi,${newEmail()},Total Tiling`, "contractor");
    expect((await accept(body.invites[0].code)).body.user).toMatchObject({
      role: "contractor",
      companyName: "Total Tiling",
    });
  });

  test("exports as working links, with names kept as text", async () => {
    await join(site);
    const { code, email } = await invite(site, { name: "=SUM(A1)" });
    const { text } = await site.staff.get("/exports/invites.csv", here).expect(200);
    const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
    expect(data).toMatchObject([{ unit: "Blk 12 #05-34", name: "'=SUM(A1)", email }]);
    await preview(codeOf(data[0].link)).expect(200);
    await preview(code).expect(200);
  });
});

describe("ending a membership", () => {
  const membershipOf = (person) => membershipPath(site, person);

  test("takes effect at once, keeps the row, and allows a new invite", async () => {
    const owner = await join(site);
    await site.staff.delete(await membershipOf(owner.user)).expect(200);
    await owner.get("/catalogue", here).expect(404);
    expect(await db.models.Membership.count({ where: { userId: owner.user.id } })).toBe(1);
    expect((await join(site, { email: owner.email })).user.memberships).toHaveLength(1);
  });

  test("takes a contractor off the list to assign from", async () => {
    await site.staff.delete(await membershipOf(site.contractor)).expect(200);
    await site.staff.get("/contractors", here).expect(200, {
      contractors: [
        {
          id: site.otherContractor.id,
          displayName: "Test contractor",
          companyName: "Bright Paint",
          firmId: site.otherContractor.firmId,
        },
      ],
    });
  });

  test("never leaves a development without staff, even when two leave at once", async () => {
    const colleague = await addPerson("staff", here);
    const paths = [await membershipOf(site.staff), await membershipOf(colleague)];
    expect(await statusesOf([site.staff.delete(paths[0]), colleague.delete(paths[1])])).toEqual([
      200, 409,
    ]);
  });
});
