const db = require("../../database");
const OperatorInviteService = require("../../services/access/OperatorInviteService");
const {
  PASSWORD,
  accept,
  codeOf,
  expireAll,
  invite,
  join,
  newEmail,
  preview,
  signIn,
  statusesOf,
} = require("../support/access");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

const DEAD = {
  error: "This invite is no longer valid, ask your managing agent.",
  code: "inviteInvalid",
};
const accounts = () => db.models.User.count();

test("start-up links make one first staff account, and then none", async () => {
  const codes = [
    codeOf(await OperatorInviteService.firstStaffLink()),
    codeOf(await OperatorInviteService.firstStaffLink()),
  ];
  expect((await preview(codes[0])).body.invite).toMatchObject({ role: "staff", email: null });
  expect((await accept(codes[0]).expect(422)).body.field).toBe("email");

  expect(await statusesOf(codes.map((code) => accept(code, { email: newEmail() })))).toEqual([
    201, 410,
  ]);
  expect(await accounts()).toBe(1);
  expect(await OperatorInviteService.firstStaffLink()).toBeNull();
});

describe("on a site", () => {
  let site;
  beforeEach(async () => {
    site = await makeSite();
  });

  test("accepting makes the account that staff invited, and signs it in", async () => {
    const { code, link } = await invite(site, { email: " Mei@Example.com", name: "Mdm Tan" });
    expect(link).toMatch(new RegExp(`/invite/${code}$`));
    const { body } = await accept(code, {
      email: "other@example.com",
      role: "staff",
      phone: "9123 4567",
    });
    expect(body.user).toMatchObject({
      role: "owner",
      email: "mei@example.com",
      phone: "9123 4567",
      memberships: [{ developmentName: "Tembusu Rise", unitRef: "Blk 12 #05-34" }],
    });
    await api(body.accessToken).get("/me").expect(200, { user: body.user });
    await signIn("MEI@example.com").expect(200);
  });

  test("acceptance check 12: used invite", async () => {
    const { code } = await invite(site);
    await accept(code).expect(201);
    const before = await accounts();
    await preview(code).expect(410, DEAD);
    await accept(code, { displayName: "Someone Else" }).expect(410, DEAD);
    expect(await accounts()).toBe(before);
  });

  test("a link preview does not use up an invite, and many accepts make one account", async () => {
    const { code } = await invite(site);
    const before = await accounts();
    await preview(code).expect(200);
    await preview(code).expect(200);
    expect(await statusesOf([1, 2, 3, 4].map(() => accept(code)))).toEqual([201, 410, 410, 410]);
    expect(await accounts()).toBe(before + 1);
  });

  test("expired and unknown codes are refused alike", async () => {
    const { code } = await invite(site);
    await expireAll("invites");
    await accept(code).expect(410, DEAD);
    await accept("nonsense").expect(410, DEAD);
  });

  test.each(["too short", "é".repeat(37)])(
    "the password %j leaves the invite unused",
    async (password) => {
      const { code } = await invite(site);
      expect((await accept(code, { credential: { password } }).expect(422)).body.field).toBe(
        "password",
      );
      await accept(code).expect(201);
    },
  );

  test("an existing account needs its own credential, and gains only the membership", async () => {
    const owner = await join(site);
    const { code } = await invite(site, { email: owner.email, unitId: site.otherUnit.id });
    expect((await preview(code)).body.invite.hasAccount).toBe(true);
    await accept(code, { credential: { password: "a new password" } }).expect(401);

    const { body } = await accept(code, { displayName: "Renamed" }).expect(201);
    expect(body.user).toMatchObject({ id: owner.user.id, displayName: "Tan Mei Ling" });
    expect(body.user.memberships.map(({ unitId }) => unitId)).toEqual([
      site.unit.id,
      site.otherUnit.id,
    ]);
  });

  test("the reply names the membership that was added", async () => {
    const { email } = await join(site);
    const elsewhere = await makeSite();
    const { body } = await accept((await invite(elsewhere, { email })).code).expect(201);
    const added = body.user.memberships.find(({ id }) => id === body.membershipId);
    expect(added.developmentId).toBe(elsewhere.developmentId);
  });

  test("an account has one role, whichever invite came first", async () => {
    const email = newEmail();
    const asStaff = await invite(site, { email, role: "staff" });
    await join(site, { email });
    expect((await accept(asStaff.code).expect(409)).body.code).toBe("otherRole");
    const again = { developmentId: site.developmentId, email, role: "contractor" };
    expect((await site.staff.post("/invites", again).expect(409)).body.code).toBe("otherRole");
  });

  test("the operator's invite opens no development unless it names one", async () => {
    const email = newEmail();
    const plain = await accept(codeOf(await OperatorInviteService.linkFor(email))).expect(201);
    expect(plain.body.user).toMatchObject({ role: "staff", memberships: [] });

    await expect(OperatorInviteService.linkFor(email, "tembusu rise")).rejects.toThrow(/Several/);
    await expect(OperatorInviteService.linkFor(site.owner.email)).rejects.toThrow(/another role/);
    const named = await accept(
      codeOf(await OperatorInviteService.linkFor(email, site.developmentId)),
    );
    expect(named.body.user.memberships).toMatchObject([{ developmentId: site.developmentId }]);
  });

  test("every name that an owner goes by is kept for masking", async () => {
    const owner = await join(site, { name: "Mdm Tan" });
    await owner.patch("/me", { displayName: "May Tan", phone: "" }).expect(200);
    const kept = await db.rows("SELECT name FROM owner_names WHERE unit_id = $id", site.unit);
    expect(kept.map(({ name }) => name)).toEqual(
      expect.arrayContaining(["Mdm Tan", "Tan Mei Ling", "May Tan"]),
    );
  });

  test("no code, token or password is stored as it was given", async () => {
    const { code } = await invite(site);
    const { refreshToken } = await join(site);
    const tables = ["invites", "invite_codes", "sessions", "users"];
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => db.rows(`SELECT * FROM ${table}`))),
    );
    for (const secret of [code, refreshToken, PASSWORD]) expect(stored).not.toContain(secret);
  });
});
