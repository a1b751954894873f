// Sends every kind of notice about the marked unit, and searches all that each person receives.

const { settings } = require("../../config/settings");
const db = require("../../database");
const { move } = require("../support/defects");
const MailServer = require("../support/mailServer");
const { AN_HOUR_LATER, collectMail, setHour } = require("../support/notices");
const { useServer } = require("../support/server");
const { addPerson } = require("../support/site");
const { IDENTITY, OWNER, REPAIR_WORDS, makeMarkedSite } = require("./markedSite");

useServer();
jest.setTimeout(120_000);

let site, people, mails;

beforeAll(async () => {
  site = await makeMarkedSite();
  const { developmentId, staff, owner, contractor, job } = site;
  const join = (companyName) => addPerson("contractor", { developmentId, companyName });
  const [workmate, former] = [await join("Ace Tiling"), await join("Ace Tiling")];
  const main = await join("Mail Builders");
  people = { ...site, workmate, former, main };
  await staff.patch(`/firms/${contractor.firmId}`, { parentId: main.firmId }).expect(200);
  // With no worker named, the whole firm hears.
  await db.rows("UPDATE defects SET contractor_id = NULL WHERE id = $id", { id: job.id });

  const smtp = await new MailServer().start();
  settings.smtpUrl = smtp.url;
  await setHour(site, 12);
  await db.rows("DELETE FROM holidays");
  const note = `${REPAIR_WORDS}, ask ${OWNER.name} on ${OWNER.phone} or ${OWNER.email}`;
  const visitAt = new Date(Date.now() + 86_400_000);
  await move(staff, job, "chase", { note }).expect(200);
  await move(owner, job, "comment", { note, to: "contractor", question: true }).expect(200);
  await move(contractor, job, "offerVisit", { times: [visitAt] }).expect(200);
  await move(owner, job, "acceptVisit", { visitAt }).expect(200);
  await staff.delete(`/memberships/${former.membershipId}`).expect(200);
  await db.rows(AN_HOUR_LATER);
  mails = await collectMail(smtp).finally(() => smtp.stop());
});

const sentTo = (who) => mails.filter(({ to }) => to === people[who].email);

function leaksTo(who) {
  const received = JSON.stringify(sentTo(who)).toLowerCase();
  const markers = [...IDENTITY, site.owner.id, site.unassigned.id, ...site.privateKeys];
  return markers.filter((marker) => received.includes(marker.toLowerCase()));
}

test.each(["contractor", "workmate"])(
  "the %s is mailed the work, and nothing of the owners",
  (who) => {
    // The unread messages, the change and the reminder.
    expect(sentTo(who)).toHaveLength(3);
    expect(JSON.stringify(sentTo(who))).toContain(REPAIR_WORDS);
    expect(leaksTo(who)).toEqual([]);
  },
);

test("the main contractor is mailed nothing of the owners", () => {
  expect(leaksTo("main")).toEqual([]);
});

test.each(["former", "otherContractor", "otherOwner"])("%s gets no mail", (who) => {
  expect(sentTo(who)).toEqual([]);
});
