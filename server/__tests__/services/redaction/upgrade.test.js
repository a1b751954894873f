// Copies that older rules made are made again before a server listens.

const db = require("../../../database");
const MaskedCopyService = require("../../../services/defects/MaskedCopyService");
const Masker = require("../../../services/redaction/Masker");
const { common, defectIn, move } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

const NOTE = "Still loose - James";

useServer();
let site, defects;
beforeAll(async () => {
  site = await makeSite();
  defects = [
    await defectIn(site, "assigned", { locationNote: NOTE }),
    await defectIn(site, "assigned", { ...common(site), locationNote: NOTE }),
  ];
  await move(site.staff, defects[0], "chase", { note: NOTE }).expect(200);
});
beforeEach(async () => {
  await db.rows("UPDATE defects SET masked_note = location_note, notes_hidden = false");
  await db.rows("UPDATE job_notes SET masked_text = text");
  await db.rows("DELETE FROM masking_rules");
});

const record = (version, finished, { developmentId, caseNumber }) =>
  db.rows(
    "INSERT INTO masking_rules VALUES (true, $version, $finished, $developmentId, $caseNumber)",
    { version, finished, developmentId, caseNumber },
  );

/** How many of the contractor's three texts still hold the name. */
const leaks = async () =>
  (await site.contractor.get("/jobs").expect(200)).text.split("James").length - 1;

test("the first release's copies are made again, by servers that start together", async () => {
  expect(await leaks()).toBe(3);
  await Promise.all([MaskedCopyService.upgrade(), MaskedCopyService.upgrade()]);
  expect(await leaks()).toBe(0);
  expect(await db.rows("SELECT id FROM defects WHERE notes_hidden")).toEqual([
    { id: defects[0].id },
  ]);
  expect(await db.rows("SELECT version, finished FROM masking_rules")).toEqual([
    { version: Masker.VERSION, finished: true },
  ]);
});

test.each([
  ["other rules start from the first case", Masker.VERSION - 1, true, 0],
  ["these rules go on from where they were stopped", Masker.VERSION, false, 2],
  ["these rules, once finished, read nothing again", Masker.VERSION, true, 3],
])("after %s", async (_, version, finished, left) => {
  await record(version, finished, defects[0]);
  await MaskedCopyService.upgrade();
  expect(await leaks()).toBe(left);
});
