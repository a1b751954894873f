// Two hundred assignments make one mail. On PostgreSQL, two server processes compete to send it.

const { randomUUID } = require("node:crypto");
const { settings } = require("../../config/settings");
const db = require("../../database");
const { POSTGRES_URL, scratchFolder } = require("../support/databases");
const { lodge, move } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { AN_HOUR_LATER, collectMail, zoneAt } = require("../support/notices");
const { eventually, killAll, startHandover } = require("../support/processes");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

let smtp;
beforeAll(async () => {
  smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
});
afterAll(async () => {
  await killAll();
  await smtp.stop();
});

async function sendFromTwoProcesses() {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: settings.databaseUrl, SMTP_URL: smtp.url };
  const servers = await Promise.all([startHandover(env), startHandover(env)]);
  await eventually(async () => !(await db.row("SELECT FROM mails WHERE state = 'queued'")));
  await Promise.all(servers.map((server) => server.stop()));
  return smtp.inbox.splice(0);
}

test("200 assignments make one mail", async () => {
  const site = await makeSite({ timezone: zoneAt(12) });
  const { staff, contractor } = site;
  const defects = [];
  while (defects.length < 200) defects.push(await lodge(site));
  const assignment = { contractorId: contractor.id };
  for (const defect of defects.splice(0, 20)) await move(staff, defect, "assign", assignment);
  const rest = { action: "assign", requestId: randomUUID(), ids: defects.map(({ id }) => id) };
  await staff.post("/defects/bulk", { ...rest, ...assignment }).expect(200);
  await db.rows(AN_HOUR_LATER);

  const mails = POSTGRES_URL ? await sendFromTwoProcesses() : await collectMail(smtp);
  expect(mails.filter(({ to }) => to === contractor.email)).toMatchObject([
    { text: expect.stringContaining("200 new jobs") },
  ]);
  expect(await collectMail(smtp)).toEqual([]);
}, 180_000);
