// Defects keep their wording when the catalogue changes, and the queue's filters still reach them.

const { defectIn, lodge } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

useServer();

test("a room finds the cases of its earlier names, but not of a new room with such a name", async () => {
  const site = await makeSite();
  const { developmentId, staff } = site;
  const change = (path, room, name) =>
    staff.post(`/catalogue/${path}`, { developmentId, room, name }).expect(({ ok }) => {
      expect(ok).toBe(true);
    });
  const lodgeIn = (room) => lodge(site, { catalogueItemId: null, room, locationNote: "A chip" });
  const numbersIn = async (room) =>
    (await staff.get("/defects", { developmentId, room })).body.defects.map((d) => d.caseNumber);

  await lodgeIn("Kitchen");
  await change("rename-room", "Kitchen", "Pantry");
  await lodgeIn("Pantry");
  await change("rename-room", "Pantry", "Dry kitchen");
  await change("copy-room", "Dry kitchen", "Kitchen");
  await lodgeIn("Kitchen");

  expect(await numbersIn("Dry kitchen")).toEqual([1, 2]);
  expect(await numbersIn("Kitchen")).toEqual([1, 3]);
  const { body } = await staff.get("/defects/wording", { developmentId }).expect(200);
  expect(body).toEqual({ rooms: ["Kitchen", "Pantry"], categories: ["Something else"] });
});

test("triage finds a twin that was lodged under the room's earlier name", async () => {
  const site = await makeSite();
  const { developmentId, staff } = site;
  const earlier = await defectIn(site, "assigned");
  const renaming = { developmentId, room: "Kitchen", name: "Pantry" };
  await staff.post("/catalogue/rename-room", renaming).expect(200);
  await lodge(site);

  const { cases } = (await staff.get("/triage", { developmentId }).expect(200)).body;
  expect(cases).toMatchObject([{ defect: { room: "Pantry" }, twinIds: [earlier.id] }]);
});
