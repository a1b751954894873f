const db = require("../../database");
const CaseLookups = require("../../services/defects/CaseLookups");
const { useServer } = require("../support/server");
const { makeSite } = require("../support/site");

useServer();

test("one batch is given each item's own description", async () => {
  const { developmentId, item } = await makeSite();
  const other = await db.models.CatalogueItem.create({
    developmentId,
    room: "Yard",
    category: "Tap",
    item: "Drips",
  });
  const lookups = new CaseLookups([]);
  const describe = (choice) => lookups.description(developmentId, choice);

  expect(await describe({ catalogueItemId: item.id })).toMatchObject({ item: "Hollow tile" });
  expect(await describe({ catalogueItemId: other.id })).toMatchObject({ item: "Drips" });
  expect(await describe({ room: "Study" })).toMatchObject({ room: "Study" });
  expect(await describe({ room: "Hall" })).toMatchObject({ room: "Hall" });
});
