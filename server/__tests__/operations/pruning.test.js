// Tables that grow with use are bounded, and a late repeat still changes nothing.

const { randomUUID } = require("node:crypto");
const db = require("../../database");
const PasswordResetService = require("../../services/access/PasswordResetService");
const pruning = require("../../services/cron/pruning");
const { invite, join, paste, signIn } = require("../support/access");
const { lodge, move, reread } = require("../support/defects");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");
const KEPT_TABLES = require("./keptTables");

useServer();

let site;
beforeEach(async () => {
  site = await makeSite();
});

const age = (table, column, days) =>
  db.rows(`UPDATE ${table} SET ${column} = ${column} - interval '${days} days'`);
const rowsIn = async (table) => (await db.rows(`SELECT FROM ${table}`)).length;

test("every table has a rule in pruning.js, or its reason in keptTables.js", async () => {
  const tables = await db.rows(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const pruned = pruning.RULES.filter(({ set }) => !set).map(({ table }) => table);
  const accountedFor = new Set([...pruned, ...KEPT_TABLES]);
  expect(tables.map(({ name }) => name).sort()).toEqual([...accountedFor].sort());
});

test("old slots go, unless they were ever booked", async () => {
  const { developmentId, unit } = site;
  const template = { developmentId, kind: "keyCollection", weekday: 3, capacity: 1 };
  await site.staff.post("/slot-templates", { ...template, start: "09:00", end: "10:00" });
  const slotId = (await site.staff.get("/slots", { developmentId })).body.slots.at(-1).id;
  await site.owner.post("/bookings", { slotId, unitId: unit.id }).expect(201);
  await db.rows(
    `UPDATE slots SET starts_at = starts_at - interval '500 days',
       ends_at = ends_at - interval '500 days'`,
  );
  await pruning.run();
  expect(await db.rows("SELECT id FROM slots")).toEqual([{ id: slotId }]);
});

test("what has long expired is deleted, and nothing else", async () => {
  const owner = await join(site);
  await invite(site);
  await PasswordResetService.linkFor(owner.email);
  await api().post("/auth/passkey-options");
  const tables = ["sessions", "password_resets", "passkey_challenges", "try_counts", "invites"];
  for (const table of tables) await age(table, "expires_at", 500);
  await signIn(owner.email).expect(200);

  await pruning.run();
  expect(await Promise.all([...tables, "invite_codes"].map(rowsIn))).toEqual([1, 0, 0, 0, 1, 0]);
});

test("read messages go after 90 days, however many, and unread ones after 400", async () => {
  await lodge(site);
  await db.rows(
    `INSERT INTO messages
     SELECT (jsonb_populate_record(m, jsonb_build_object('id', md5(n::text), 'read_at', now()))).*
     FROM messages m, generate_series(1, 4500) n`,
  );
  const left = [];
  for (const days of [89, 2, 310]) {
    for (const column of ["at", "read_at"]) await age("messages", column, days);
    await pruning.run();
    left.push(await rowsIn("messages"));
  }
  expect(left).toEqual([4501, 1, 0]);
});

test("a request repeated years later takes effect no second time", async () => {
  const defect = await lodge(site);
  const closing = { requestId: randomUUID(), note: "Not a defect" };
  await move(site.staff, defect, "close", closing).expect(200);
  await move(site.staff, defect, "reopen", { note: "It is" }).expect(200);
  const query = { developmentId: site.developmentId, requestId: randomUUID() };
  const importList = () => paste(site.staff, "/invites/import", query, "#05-34,late@example.com");
  const [{ id }] = (await importList().expect(201)).body.invites;
  await site.staff.post(`/invites/${id}/revoke`).expect(200);

  await age("receipts", "at", 1000);
  await pruning.run();
  expect(await rowsIn("receipts WHERE outcome IS NOT NULL")).toBe(0);

  await move(site.staff, defect, "close", closing).expect(200);
  expect((await reread(site, defect)).status).not.toBe("closed");
  expect((await importList().expect(409)).body.code).toBe("alreadyDone");
  expect(await rowsIn("invites WHERE email = 'late@example.com'")).toBe(1);
});
