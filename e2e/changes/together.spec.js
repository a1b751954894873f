// Four people keep their apps open through a seeded run of actions and lost connections. With
// TEST_DATABASE_URL set, two of them use a second server process.

const { STATUS_LABELS } = require("../../rules/defectTerms");
const { UNDER_REPAIR } = require("../../rules/statusFlow");
const {
  POSTGRES_URL,
  createPostgresDatabase,
} = require("../../server/__tests__/support/databases");
const { Chance } = require("../../server/seeders/Chance");
const { test, expect, button, shown } = require("../support/fixtures");
const { startServer } = require("../support/server");
const { makeSite } = require("../support/site");

const SEED = process.env.SEED ?? "together";
const ROUNDS = 3;
const STEPS = 15;
/** Tall enough for every row to be drawn. */
const viewport = { width: 400, height: 2600 };

let postgres, servers;

test.beforeAll(async () => {
  postgres = POSTGRES_URL && (await createPostgresDatabase());
  const DATABASE_URL = postgres?.url ?? "memory://";
  servers = [await startServer({ DATABASE_URL })];
  if (postgres) servers.push(await startServer({ DATABASE_URL, DATA_DIR: servers[0].dataDir }));
});

test.afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await postgres?.drop();
});

/** What anyone might do next to a case in each status, from another device. */
function movesOf(site, rival, chance) {
  const { staff, owner, contractor, move } = site;
  const holder = ({ contractorId }) => (contractorId === rival.id ? rival : contractor);
  const assign = (to) => (defect) => move(staff, defect, "assign", { contractorId: to.id });
  const correct = (defect) =>
    move(staff, defect, "correct", { locationNote: `Row ${chance.integer(10, 99)} of tiles` });
  async function markDone(defect) {
    const photoKeys = await site.uploadPhotos(holder(defect), 1);
    await move(holder(defect), defect, "markDone", { photoKeys });
  }
  const close = (defect) => move(staff, defect, "close", { note: "Checked on site" });
  return {
    lodged: [assign(contractor), assign(contractor), correct],
    assigned: [(defect) => move(holder(defect), defect, "start"), assign(rival), correct],
    inProgress: [markDone, markDone, assign(contractor), close],
    done: [(defect) => move(owner, defect, "reject", { note: "It still rocks" }), close],
    closed: [(defect) => move(staff, defect, "reopen", { note: "It has failed again" })],
  };
}

/** Presses a button if it is there. It may go meanwhile, as someone else's move arrives. */
const pressIfThere = async (target) =>
  (await target.count()) > 0 &&
  target
    .first()
    .click({ timeout: 3000 })
    .then(
      () => true,
      () => false,
    );

const numbersIn = (texts) => texts.map((text) => Number(/Case (\d+)/.exec(text)[1])).sort();

/** Each case's number with the status that its card shows. */
async function statusesOn(page) {
  const cards = await button(page, /Case \d+/).allInnerTexts();
  const statusIn = (card) => card.split("\n").find((line) => LABELS.includes(line.trim()));
  return cards.map((card) => `${numbersIn([card])} ${statusIn(card)?.trim()}`).sort();
}
const LABELS = Object.values(STATUS_LABELS);

async function expectEqualToServer(pages, site) {
  const { defects } = await site.staff.get("/defects", { developmentId: site.developmentId });
  const statuses = defects.map((each) => `${each.caseNumber} ${STATUS_LABELS[each.status]}`).sort();
  const numbersOf = (rows) => rows.map(({ caseNumber }) => caseNumber).sort();
  const { jobs } = await site.contractor.get("/jobs");
  const toDo = jobs.filter(({ status }) => UNDER_REPAIR.includes(status));
  const offered = await button(pages.coOwner, /^Confirm fixed/).evaluateAll((all) =>
    all.map((each) => each.getAttribute("aria-label")),
  );

  expect({
    owner: await statusesOn(pages.owner),
    staff: await statusesOn(pages.staff),
    coOwner: numbersIn(offered),
    contractor: numbersIn(await button(pages.contractor, /Case \d+/).allInnerTexts()),
  }).toEqual({
    owner: statuses,
    staff: statuses,
    coOwner: numbersOf(defects.filter(({ status }) => status === "done")),
    contractor: numbersOf(toDo),
  });
  for (const { caseNumber, locationNote, status } of toDo) {
    const card = await button(pages.contractor, new RegExp(`Case ${caseNumber}\\b`)).innerText();
    expect([card.includes(locationNote), card.includes("In progress")]).toEqual([
      true,
      status === "inProgress",
    ]);
  }
}

test("every open screen ends equal to the server", async ({ pageOf }) => {
  test.setTimeout(300_000);
  const chance = new Chance(SEED);
  const site = await makeSite(servers[0]);
  const coOwner = await site.addPerson("owner", { unitId: site.unit.id });
  const rival = await site.addPerson("contractor", { companyName: "Bright Paint" });
  for (const status of ["lodged", "assigned", "inProgress", "done", "done"]) {
    await site.lodge({ status });
  }
  const open = (person, path, server) => pageOf(person, { path, viewport, baseURL: server.url });
  const pages = {
    owner: await open(site.owner, "/defects", servers[0]),
    coOwner: await open(coOwner, "/to-confirm", servers.at(-1)),
    contractor: await open(site.contractor, "/jobs", servers.at(-1)),
    staff: await open(site.staff, "/cases?status=all", servers[0]),
  };
  await expect(() => expectEqualToServer(pages, site)).toPass({ timeout: 30_000 });

  const moves = movesOf(site, rival, chance);
  const steps = {
    async elsewhere() {
      const { defects } = await site.staff.get("/defects", { developmentId: site.developmentId });
      const defect = chance.pick(defects.toSorted((a, b) => a.caseNumber - b.caseNumber));
      // An outbox may have moved the case since it was read.
      await chance
        .pick(moves[defect.status])(defect)
        .catch((error) => expect([404, 409], error.message).toContain(error.status));
    },
    signal: () => chance.pick(Object.values(pages)).context().setOffline(!chance.oneIn(3)),
    confirm: () => pressIfThere(button(pages.coOwner, /^Confirm fixed/)),
    async start() {
      if (!(await pressIfThere(button(pages.contractor, /Case \d+/).last()))) return;
      await expect(button(pages.contractor, "Back")).toBeVisible();
      await pressIfThere(button(pages.contractor, "Start"));
      await button(pages.contractor, "Back").click();
    },
  };

  for (let round = 0; round < ROUNDS; round += 1) {
    for (let step = 0; step < STEPS; step += 1) {
      await steps[chance.weighted({ elsewhere: 6, signal: 3, confirm: 1, start: 1 })]();
      if (step === 7) await site.lodge({ by: coOwner });
    }
    for (const page of Object.values(pages)) {
      await page.context().setOffline(false);
      await expect(shown(page, "Pending upload")).toHaveCount(0, { timeout: 60_000 });
    }
    await expect(() => expectEqualToServer(pages, site)).toPass({ timeout: 30_000 });
  }
});
