// Servers that are started as users start them send the queue: two at once on PostgreSQL.

const { POSTGRES_URL, scratchFolder, createPostgresDatabase } = require("../support/databases");
const { paste } = require("../support/access");
const MailServer = require("../support/mailServer");
const { openSite } = require("../support/openSite");
const { eventually, killAll, startHandover } = require("../support/processes");

let postgres, smtp, servers, site;

beforeAll(async () => {
  postgres = POSTGRES_URL && (await createPostgresDatabase());
  smtp = await new MailServer().start();
  const env = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: postgres?.url ?? "memory://",
    SMTP_URL: smtp.url,
  };
  servers = await Promise.all((postgres ? [env, env] : [env]).map((each) => startHandover(each)));
  site = await openSite(servers[0]);
});

afterAll(async () => {
  await killAll();
  await smtp.stop();
  await postgres?.drop();
});

const inviteAll = (emails) =>
  paste(
    site.staff,
    "/invites/import",
    { developmentId: site.developmentId, role: "contractor" },
    emails.join("\n"),
  ).expect(201);

test("each mail is sent once", async () => {
  const emails = Array.from({ length: 60 }, (_, n) => `worker${n + 10}@example.com`);
  await inviteAll(emails);
  const received = () => smtp.inbox.map(({ to }) => to).filter((to) => to.startsWith("worker"));
  await eventually(() => new Set(received()).size === emails.length);
  expect(received().sort()).toEqual(emails);
});

test("a mail server that hangs holds up neither requests nor a stop, and no address is logged", async () => {
  const { reached } = smtp.hang();
  await inviteAll(["held@example.com"]);
  await reached;
  await site.staff.get("/me").expect(200);
  for (const exitCode of await Promise.all(servers.map((server) => server.stop()))) {
    expect(exitCode).toBe(0);
  }
  const log = servers.map(({ output }) => output).join();
  expect(log).toContain("mail not sent");
  expect(log).not.toContain("held@");
});
