const { common, lodge, lodgement, messagesOf, move } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();

let site, staff, developmentId, block, roof;
const overview = async () => (await staff.get("/common-property", { developmentId })).body;

beforeEach(async () => {
  site = await makeSite();
  ({ staff, developmentId } = site);
  await staff.post("/units", { developmentId, block: "7A", level: 3, unitNo: "01" }).expect(201);
  [block, roof] = ["7A", 4];
});

const markLevel = (fields) =>
  staff.put("/common-property/levels", { developmentId, inspected: true, ...fields });

test("inspecting one block's level marks no other's", async () => {
  expect((await markLevel({ block, level: 2 })).ok).toBe(true);

  const { blocks, commonProperty } = await overview();
  const marked = [...blocks, { block: null, ...commonProperty }].flatMap((row) =>
    row.levels.filter(({ inspectedAt }) => inspectedAt).map(({ level }) => [row.block, level]),
  );
  expect(marked).toEqual([[block, 2]]);
});

test("feedback keeps its block, which the contractor reads too", async () => {
  const defect = await lodge(site, { ...common(site), block: "7a", level: roof });
  await move(staff, defect, "assign", { contractorId: site.contractor.id }).expect(200);

  expect((await site.contractor.get(`/jobs/${defect.id}`)).body.job).toMatchObject({ block });
  expect(JSON.stringify(await messagesOf(site.contractor))).toContain(
    "Blk 7A, Lift lobby, Level 4",
  );
});

test.each([
  [{ level: 55 }, "This development has no Level 55."],
  [{ block: "7A", level: 5 }, "Blk 7A has no Level 5."],
  [{ block: "99", level: 1 }, "This development has no Blk 99."],
])("%j is refused as feedback, as a correction and as a mark", async (place, sentence) => {
  const { by, ...fields } = common(site);
  const replies = [
    await by.post("/defects", await lodgement(site, by, { ...fields, ...place })),
    await move(staff, await lodge(site, common(site)), "correct", place),
    await markLevel(place),
  ];
  const refusal = { code: "noSuchPlace", error: expect.stringContaining(sentence) };
  expect(replies.map(({ body }) => body)).toMatchObject([refusal, refusal, refusal]);
});

test("a correction gives feedback a block, or takes it away", async () => {
  const defect = await lodge(site, common(site));
  expect((await move(staff, defect, "correct", { block })).body.defect.block).toBe(block);
  expect((await move(staff, defect, "correct", { block: null })).body.defect.block).toBeNull();
});
