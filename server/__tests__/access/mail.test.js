const { once } = require("node:events");
const { text: readText } = require("node:stream/consumers");
const { SMTPServer } = require("smtp-server");
const { settings } = require("../../config/settings");
const db = require("../../database");
const InviteMailService = require("../../services/access/InviteMailService");
const { accept, invite, join, newEmail, paste, signIn } = require("../support/access");
const { api, useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer({ MAIL_FROM: "Tembusu Handover <office@example.com>" });

let inbox;
/** The mail server takes no message until this settles. */
let gate;
let isDown;

const smtp = new SMTPServer({
  disabledCommands: ["AUTH", "STARTTLS"],
  disableReverseLookup: true,
  onMailFrom: (address, session, done) =>
    done(isDown ? Object.assign(new Error("Try later"), { responseCode: 451 }) : null),
  onRcptTo: ({ address }, session, done) =>
    done(address.startsWith("gone") ? new Error("No such user") : null),
  async onData(stream, { envelope }, done) {
    const raw = await readText(stream);
    smtp.emit("held");
    await gate;
    const [headers] = raw.split("\r\n\r\n");
    const code = raw.replaceAll("=\r\n", "").match(/\/(?:invite|reset)\/(\w+)/)[1];
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), headers, code });
    smtp.emit("mail");
    done();
  },
});

let site;
let here;
beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  settings.smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
});
afterAll(() => new Promise((resolve) => smtp.close(resolve)));
beforeEach(async () => {
  [inbox, gate, isDown] = [[], null, false];
  site = await makeSite({ name: "Tembusu Rise\r\nBcc: extra@example.com" });
  here = { developmentId: site.developmentId };
});

async function mailStates() {
  await InviteMailService.start();
  const { body } = await site.staff.get("/invites", here);
  return body.invites.map(({ mailState }) => mailState);
}

test("an invite is mailed to its one address, with a link that works", async () => {
  const { email } = await invite(site, { name: "陈美玲" });
  expect(await mailStates()).toEqual(["sent"]);
  expect(inbox).toMatchObject([{ to: [email] }]);
  expect(inbox[0].headers).toContain("From: Tembusu Handover <office@example.com>");
  expect(inbox[0].headers).not.toMatch(/^Bcc:/m);
  await accept(inbox[0].code).expect(201);
});

test("a thousand invites are answered before any mail is taken", async () => {
  let open;
  gate = new Promise((resolve) => (open = resolve));
  const list = Array.from({ length: 1000 }, (_, n) => `12,5,34,,owner${n}@example.com`).join("\n");
  const { body } = await paste(site.staff, "/invites/import", here, list).expect(201);
  expect([body.invites.length, inbox.length]).toEqual([1000, 0]);

  await db.rows(
    "UPDATE invites SET revoked_at = now() WHERE email ~ '^owner[0-9]{2}' AND mail_tries = 0",
  );
  open();
  const sent = (await mailStates()).filter((state) => state === "sent");
  expect(sent.length).toBeGreaterThanOrEqual(10);
  expect(new Set(inbox.flatMap(({ to }) => to)).size).toBe(sent.length);
  expect(inbox).toHaveLength(sent.length);
});

test("an invite reissued while its mail is on the way is mailed again", async () => {
  let open;
  gate = new Promise((resolve) => (open = resolve));
  const held = once(smtp, "held");
  const { id } = await invite(site);
  await held;
  await site.staff.post(`/invites/${id}/reissue`).expect(200);
  open();
  expect(await mailStates()).toEqual(["sent"]);
  await accept(inbox[0].code).expect(410);
  await accept(inbox[1].code).expect(201);
});

test("a refused address is marked, and holds up nobody", async () => {
  await invite(site, { email: "gone@example.com" });
  await invite(site);
  expect(await mailStates()).toEqual(["sent", "failed"]);
});

test("while the mail server is down, an invite stays queued and goes later", async () => {
  isDown = true;
  await invite(site);
  expect(await mailStates()).toEqual(["queued"]);
  isDown = false;
  await db.rows("UPDATE invites SET mail_due_at = now()");
  expect(await mailStates()).toEqual(["sent"]);
});

test("a forgotten password is reset by mail, and the reply hides who has an account", async () => {
  const { email } = await join(site);
  await InviteMailService.start();
  inbox = [];
  const ask = (address) => api().post("/auth/forgot-password", { email: address });
  const arrived = once(smtp, "mail");
  await ask(newEmail()).expect(200, { mailEnabled: true });
  await ask(email).expect(200, { mailEnabled: true });
  await arrived;
  expect(inbox).toMatchObject([{ to: [email] }]);

  await api()
    .post("/auth/reset-password", { code: inbox[0].code, password: "chosen by mail" })
    .expect(200);
  await signIn(email, "chosen by mail").expect(200);
});

test("nobody's inbox can be flooded with reset links", async () => {
  const email = newEmail();
  for (const status of [200, 200, 200, 429])
    await api().post("/auth/forgot-password", { email }).expect(status);
});
