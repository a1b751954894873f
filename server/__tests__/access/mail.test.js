// The queue of mail, against a real SMTP server that accepts, refuses, hangs and goes away.

const { settings } = require("../../config/settings");
const db = require("../../database");
const MailSender = require("../../services/mail/MailSender");
const mailKinds = require("../../services/mailKinds");
const {
  accept,
  invite,
  join,
  membershipPath,
  newEmail,
  paste,
  preview,
  signIn,
} = require("../support/access");
const { follow, kindsOf } = require("../support/changes");
const MailServer = require("../support/mailServer");
const { api, useServer } = require("../support/server");
const { addPerson, makeSite } = require("../support/site");

useServer({ MAIL_FROM: "Tembusu Handover <office@example.com>" });

let smtp, site, here;
beforeEach(async () => {
  smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
  await db.rows("TRUNCATE mails, mail_pause");
  site = await makeSite({ name: "Tembusu Rise\r\nBcc: extra@example.com" });
  here = { developmentId: site.developmentId };
});
afterEach(() => smtp.stop());

const sendDue = () => MailSender.sendDue(mailKinds);
const retry = () => site.staff.post("/invites/retry-mail", here).expect(200);
const askForReset = (email) => api().post("/auth/forgot-password", { email });

async function letTimePass() {
  await db.rows("UPDATE mails SET due_at = due_at - interval '6 hours'");
  await db.rows("UPDATE mail_pause SET until = now()");
}

function inviteMany(count) {
  const lines = Array.from({ length: count }, (_, n) => `12,5,34,,owner${n}@example.com`);
  return paste(site.staff, "/invites/import", here, lines.join("\n")).expect(201);
}

/** Sends what is due, and gives what staff then read of each invite, newest first. */
async function states() {
  await sendDue();
  const { body } = await site.staff.get("/invites", here);
  return body.invites.map((each) => [each.mailState, each.mailProblem].filter(Boolean).join(": "));
}

test("an invite goes to its one address as text and HTML, with a link that works", async () => {
  const { email } = await invite(site, { name: "陈美玲 <b>" });
  expect(await states()).toEqual(["sent"]);
  expect(smtp.inbox).toMatchObject([{ to: email }]);
  const [{ headers, text, html, code }] = smtp.inbox;
  expect(headers).toContain("From: Tembusu Handover <office@example.com>");
  expect(headers).not.toMatch(/^Bcc:/m);
  expect(text).toContain("Hello 陈美玲 <b>,");
  expect(html).toContain("Hello 陈美玲 &lt;b&gt;,");
  expect(html).toContain(`/invite/${code}"`);
  expect(JSON.stringify(await db.rows("TABLE mails"))).not.toContain(code);
  await accept(code).expect(201);
});

test("a thousand invites are answered before any is mailed, and revoked ones never are", async () => {
  const { body } = await inviteMany(1000);
  expect([body.invites.length, smtp.inbox.length]).toEqual([1000, 0]);
  await db.rows("UPDATE invites SET revoked_at = now() WHERE email ~ '^owner[0-9]{2}'");
  await Promise.all([sendDue(), sendDue(), sendDue()]);
  expect(new Set(smtp.inbox.map(({ to }) => to)).size).toBe(10);
  expect(smtp.inbox).toHaveLength(10);
});

test("an invite reissued while its mail is on the way is mailed again", async () => {
  const { reached, release } = smtp.hang();
  const { id } = await invite(site);
  const sending = sendDue();
  await reached;
  await site.staff.post(`/invites/${id}/reissue`).expect(200);
  release();
  await sending;
  await accept(smtp.inbox[0].code).expect(410);
  await accept(smtp.inbox[1].code).expect(201);
});

describe("a refusal of one mail holds up no other", () => {
  async function refuseFirst(step, reply) {
    const { email } = await invite(site);
    await invite(site);
    smtp.replies[step] = (address) => address === email && reply;
    const [other, refused] = await states();
    expect(other).toBe("sent");
    smtp.replies = {};
    await letTimePass();
    return [refused, (await states())[1]];
  }

  test.each([
    "550 No such user",
    "550 5.1.1 <limit@example.com>: Recipient address rejected: User unknown",
    "553 5.1.3 The recipient address is not a valid RFC 5321 address",
  ])("%j is final, until staff ask again", async (reply) => {
    expect(await refuseFirst("to", reply)).toEqual(["failed: address", "failed: address"]);
    expect((await retry()).body).toEqual({ retried: 1 });
    expect(await states()).toEqual(["sent", "sent"]);
    expect(smtp.inbox).toHaveLength(2);
  });

  test.each([
    ["data", "554 5.7.1 Message rejected as spam"],
    ["to", "450 4.2.0 Greylisted"],
    ["to", "552 5.2.2 Over quota"],
    ["to", "550 Administrative prohibition"],
  ])("after %s, %j is tried again", async (step, reply) => {
    expect(await refuseFirst(step, reply)).toEqual(["delayed: refused", "sent"]);
  });

  test("nor does one that only looked like trouble for all", async () => {
    const { email } = await invite(site);
    await inviteMany(2);
    smtp.replies.data = (address) => address === email && "421 Closing";
    await sendDue();
    await db.rows("UPDATE mail_pause SET until = now()");
    expect(await states()).toEqual(["sent", "sent", "delayed: outage"]);
  });
});

describe("trouble that would meet every mail pauses the queue", () => {
  test.each([
    ["to", "550 5.4.5 Daily user sending limit exceeded", "quota"],
    ["to", "550 Sending quota used up", "quota"],
    ["data", "454 Throttling failure", "quota"],
    ["auth", "535 Wrong password", "settings"],
    ["to", "554 5.7.1 Relay access denied", "settings"],
    ["to", "553 5.7.1 Sender address rejected: not owned by user", "settings"],
    ["from", "550 Not your domain", "settings"],
    ["from", "451 Try later", "outage"],
  ])("after %s, %j", async (step, reply, problem) => {
    await inviteMany(3);
    const refuse = (smtp.replies[step] = jest.fn(() => reply));
    await sendDue();
    expect(await states()).toEqual(Array(3).fill(`delayed: ${problem}`));
    expect(refuse).toHaveBeenCalledTimes(1);

    smtp.replies = {};
    await letTimePass();
    expect(await states()).toEqual(Array(3).fill("sent"));
  });

  test("a server that goes away loses nothing, however long, and staff are kept told", async () => {
    await inviteMany(2);
    const staff = await follow(site.staff);
    await smtp.stop();
    for (let tries = 0; tries < 14; tries++) {
      await letTimePass();
      expect(await states()).toEqual(Array(2).fill("delayed: outage"));
    }
    expect(kindsOf(await staff.news())).toEqual(["invite"]);

    await smtp.start();
    expect((await retry()).body).toEqual({ retried: 2 });
    expect(await states()).toEqual(["sent", "sent"]);
  });

  test("a server that hangs is given up on", async () => {
    const { release } = smtp.hang();
    await invite(site);
    settings.smtpUrl = `${smtp.url}?socketTimeout=500`;
    expect(await states()).toEqual(["delayed: outage"]);

    release("451 Too late");
    [settings.smtpUrl, smtp.replies] = [smtp.url, {}];
    await letTimePass();
    expect(await states()).toEqual(["sent"]);
  });
});

test("a mailed link outlives the staff member who made the invite", async () => {
  const leaver = await addPerson("staff", here);
  const { code } = await invite({ ...site, staff: leaver });
  await sendDue();
  await site.staff
    .delete(await membershipPath(site, leaver))
    .expect(200, { invitesNeedingLinks: [] });
  await preview(code).expect(410);
  await preview(smtp.inbox[0].code).expect(200);
});

describe("a forgotten password", () => {
  test("is reset by mail, and the reply hides who has an account", async () => {
    const { email } = site.owner;
    await askForReset(newEmail()).expect(200, { mailEnabled: true });
    await askForReset(email).expect(200, { mailEnabled: true });
    await sendDue();
    expect(smtp.inbox).toMatchObject([{ to: email }]);

    const [{ code }] = smtp.inbox;
    await api().post("/auth/reset-password", { code, password: "chosen by mail" }).expect(200);
    await signIn(email, "chosen by mail").expect(200);
  });

  test("is mailed after an outage, ahead of a list of invites", async () => {
    await smtp.stop();
    await inviteMany(3);
    await askForReset(site.owner.email).expect(200);
    await sendDue();
    await smtp.start();
    await letTimePass();
    await sendDue();
    expect(smtp.inbox).toHaveLength(4);
    const [{ code }] = smtp.inbox;
    await api().post("/auth/reset-preview", { code }).expect(200);
  });

  test("cannot flood anybody's inbox", async () => {
    const email = newEmail();
    for (const status of [200, 200, 200, 429]) await askForReset(email).expect(status);
  });

  test("that staff make a link for is reported to its owner, without the link", async () => {
    const { user } = await join(site);
    await site.staff.post(`${await membershipPath(site, user)}/reset-link`).expect(201);
    await sendDue();
    expect(smtp.inbox).toMatchObject([
      { to: user.email, text: expect.stringContaining("resets your password"), code: undefined },
    ]);
  });
});
