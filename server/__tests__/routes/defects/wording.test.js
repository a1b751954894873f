// Hiding, uncovering and rewording the texts that a contractor gets.

const { randomUUID } = require("node:crypto");
const OwnerNameService = require("../../../services/defects/OwnerNameService");
const { defectIn, messagesOf, move, reread } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();
let site, owner, staff;
beforeEach(async () => {
  site = await makeSite();
  ({ owner, staff } = site);
});

async function readByContractor({ id }) {
  const { job, notes } = (await site.contractor.get(`/jobs/${id}`).expect(200)).body;
  return [job.locationNote, ...notes.map(({ text }) => text)];
}
const textsOf = async (person, { id }) =>
  (await person.get(`/defects/${id}/contractor-words`).expect(200)).body.texts;

test("a word that the owner hides goes from every text of that case, later ones too", async () => {
  const defect = await defectIn(site, "done", { locationNote: "tiger has the key" });
  const other = await defectIn(site, "assigned", { locationNote: "tiger stripes on the tile" });
  await move(owner, defect, "reject", { note: "Still wet, tiger checked" }).expect(200);
  await move(owner, defect, "hideWords", { words: ["Tiger"], round: 1 }).expect(200);
  await move(staff, defect, "chase", { note: "tiger is waiting" }).expect(200);
  await OwnerNameService.remember([site.unit.id], "Somebody New");

  expect(await readByContractor(defect)).toEqual([
    "[hidden] has the key",
    "Still wet, [hidden] checked",
    "[hidden] is waiting",
  ]);
  expect(await readByContractor(other)).toEqual(["tiger stripes on the tile"]);
  expect((await messagesOf(site.contractor)).join()).not.toMatch(/tiger/i);
  const entry = (await reread(site, defect)).timeline.find(({ action }) => action === "hideWords");
  expect(entry).toMatchObject({ actorId: owner.id, note: null, detail: { count: 1 } });
});

test("only staff uncover, at any status, and never the unit's people", async () => {
  await OwnerNameService.remember([site.unit.id], "Zubin Quek");
  const locationNote = "Serial 4500123456, red tiger, ask Zubin";
  const defect = await defectIn(site, "closed", { locationNote });
  await move(owner, defect, "hideWords", { words: ["red", "tiger"] }).expect(200);
  const { parts } = (await textsOf(staff, defect)).find(({ id }) => id === "note");
  const hidden = parts.filter(({ state }) => ["hidden", "locked"].includes(state));
  expect(hidden).toEqual([
    { text: "4500123456", state: "hidden" },
    { text: "red tiger", state: "hidden" },
    { text: "Zubin", state: "locked" },
  ]);

  const words = hidden.map(({ text }) => text);
  await move(owner, defect, "uncoverWords", { words }).expect(403);
  await move(site.contractor, defect, "uncoverWords", { words }).expect(403);
  await move(staff, defect, "uncoverWords", { words }).expect(200);
  expect(await readByContractor(defect)).toEqual(["Serial 4500123456, red tiger, ask [hidden]"]);

  await move(owner, defect, "hideWords", { words: ["tiger"] }).expect(200);
  expect(await readByContractor(defect)).toEqual(["Serial 4500123456, red [hidden], ask [hidden]"]);
});

test("an owner is sent nothing that the contractor is not", async () => {
  const defect = await defectIn(site, "assigned");
  await move(staff, defect, "chase", { note: "Ask Farouk" }).expect(200);
  const texts = await textsOf(owner, defect);
  expect(texts.map(({ kind }) => kind)).toEqual(["place", "note", "chase"]);
  expect(JSON.stringify(texts)).not.toContain("Farouk");
  expect(texts[2].parts.map(({ text }) => text).join("")).toBe("Ask [hidden]");
});

test("staff reword a rejection's reason, which is masked too, and can undo it", async () => {
  const defect = await defectIn(site, "done");
  await move(owner, defect, "reject", { note: "My wife says it leaks" }).expect(200);
  const { id: textId } = (await textsOf(staff, defect)).at(-1);
  const note = "Still leaks, 91234567";
  await move(owner, defect, "rewordText", { textId, note }).expect(403);
  await move(staff, defect, "rewordText", { textId: randomUUID(), note }).expect(404);
  await move(staff, await defectIn(site, "lodged"), "rewordText", { textId, note }).expect(404);
  await move(staff, defect, "rewordText", { textId, note }).expect(200);

  expect((await readByContractor(defect))[1]).toBe("Still leaks, [hidden]");
  expect((await messagesOf(site.contractor)).join()).not.toContain("wife");
  expect((await textsOf(staff, defect)).at(-1)).toMatchObject({
    reworded: true,
    original: "My wife says it leaks",
  });
  expect((await reread(site, defect)).timeline.at(-1).action).toBe("rewordText");

  await move(staff, defect, "rewordText", { textId, note: "" }).expect(200);
  expect((await readByContractor(defect))[1]).toBe("My wife says it leaks");
});

test("the queue can be narrowed to cases in which something is hidden", async () => {
  const [inNote, inChase, byHand, plain] = [
    await defectIn(site, "assigned", { locationNote: "Ask Farouk" }),
    await defectIn(site, "assigned"),
    await defectIn(site, "assigned"),
    await defectIn(site, "assigned"),
  ];
  await move(staff, inChase, "chase", { note: "Ring 91234567" }).expect(200);
  await move(owner, byHand, "hideWords", { words: ["sink"] }).expect(200);
  const found = async (hidden) =>
    (await staff.get("/defects", { hidden }).expect(200)).body.defects.map(({ id }) => id);
  expect(await found(true)).toEqual([inNote.id, inChase.id, byHand.id]);
  expect(await found(false)).toEqual([plain.id]);

  await move(staff, inChase, "uncoverWords", { words: ["91234567"] }).expect(200);
  expect(await found(true)).toEqual([inNote.id, byHand.id]);
});

test("correcting the note drops its rewording, and correcting anything else keeps it", async () => {
  const defect = await defectIn(site, "assigned");
  await move(staff, defect, "reword", { note: "Left of the tap" }).expect(200);
  await move(staff, defect, "correct", { severity: "high" }).expect(200);
  expect(await readByContractor(defect)).toEqual(["Left of the tap"]);
  await move(staff, defect, "correct", { locationNote: "By the hob" }).expect(200);
  expect(await readByContractor(defect)).toEqual(["By the hob"]);
});
