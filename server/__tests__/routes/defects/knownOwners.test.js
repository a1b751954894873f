// What is hidden because the server knows the owners: their own contact details, and owners of
// other units. The notes are invented and model-labelled: «this» must go, and the rest must stay.

const { accept, invite } = require("../../support/access");
const { common, defectIn, move } = require("../../support/defects");
const { api, useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

const NEIGHBOURS = [
  "Nur Hidayah binte Abdul Rahman",
  "Wong Siew Ling",
  "黄秀玲",
  "Mark Wood",
  "Maria D'Souza",
  "Sim Ah Low",
  "Sunrise Holdings Pte Ltd",
  "லட்சுமி",
];

const typed = (note) => note.replace(/[«»]/g, "");
const masked = (note) => note.replace(/«[^»]*»/g, "[hidden]");

useServer();
let site, owner;
beforeAll(async () => {
  site = await makeSite();
  const { code } = await invite(site, { name: "Goh Kok Leong", email: "lux_subra88@example.com" });
  const { body } = await accept(code, { displayName: "Kelvin", phone: "+65 9000 1200" }).expect(
    201,
  );
  owner = api(body.accessToken);
  const unitId = site.otherUnit.id;
  for (const name of NEIGHBOURS) await invite(site, { unitId, name });
  for (const email of ["bubbletea77@example.com", "info@example.com"]) {
    await invite(site, { unitId, email });
  }
});

const jobOf = async ({ id }) => (await site.contractor.get(`/jobs/${id}`).expect(200)).body;

test.each([
  "id is «LUX_SUBRA88» on yahoo, grout missing",
  "pm «lux_subra88_sg» on carousell",
  "«HIDAYAH» NEXT DOOR SAME CRACK, LOW SIDE",
  "upstairs «秀玲» say her balcony also pond",
  "Door drags. «9000 1200»",
  "Widths 3000 1250 and 1900 1200",
  "Leak from #06-01, neighbour «Hidayah» says her toilet also wet",
  "same pipe as «wong siew ling» upstairs",
  "楼上«黄秀玲»家漏水下来，墙壁发黄",
  "மேலே «லட்சுமி» வீடு",
  "Do together with «Siew Ling»'s unit and «D'Souza»'s",
  "«Mark Wood» has the same crack",
  "Mark on wood veneer, mark wood with tape. Low pressure, more info in photo",
  "Card slot of the intercom is loose. Sunrise side",
])("in a unit: %s", async (note) => {
  const defect = await defectIn(site, "assigned", { locationNote: typed(note) });
  expect((await jobOf(defect)).job.locationNote).toBe(masked(note));
});

test.each([
  "Lobby tile cracked, reported by «Kelvin» of #05-34",
  "Bin centre door, feedback from «bubbletea77», 2400 x 2100",
])("on common property, and in a chase: %s", async (note) => {
  const defect = await defectIn(site, "assigned", { ...common(site), locationNote: typed(note) });
  await move(site.staff, defect, "chase", { note: typed(note) }).expect(200);
  const { job, notes } = await jobOf(defect);
  expect([job.locationNote, notes[0].text]).toEqual([masked(note), masked(note)]);
});

test("a neighbour invited later is hidden from then on, but not at another development", async () => {
  const locationNote = "Long Hall upstairs has it too";
  await invite(site, { unitId: site.otherUnit.id, name: "Long Hall" });
  const here = await defectIn(site, "assigned", { locationNote });
  expect((await jobOf(here)).job.locationNote).toBe("[hidden] upstairs has it too");

  const elsewhere = await makeSite();
  const { id } = await defectIn(elsewhere, "assigned", { locationNote });
  const { body } = await elsewhere.contractor.get(`/jobs/${id}`).expect(200);
  expect(body.job.locationNote).toBe(locationNote);
});

test("a phone number registered later is hidden in what was written before", async () => {
  const defect = await defectIn(site, "assigned", { locationNote: "Gap. 3100 2400" });
  await owner.patch("/me", { phone: "31002400" }).expect(200);
  expect((await jobOf(defect)).job.locationNote).toBe("Gap. [hidden]");
});
