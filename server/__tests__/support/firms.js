// A site whose contractor has a workmate, and works under a main contractor beside one other firm.

const { addPerson, makeSite } = require("./site");

/** Adds `workmate`, `main` and `sibling` to a site. Its `otherContractor` stays under nobody. */
async function addFirms(site) {
  const { developmentId, staff, contractor } = site;
  const add = (displayName, companyName) =>
    addPerson("contractor", { developmentId, displayName, companyName });
  const workmate = await add("Rahim Uddin", "ACE  tiling");
  const main = await add("Bernard Loh", "Keystone Builders");
  const sibling = await add("Alvin Quek", "Meranti Joinery");
  for (const { firmId } of [contractor, sibling]) {
    await staff.patch(`/firms/${firmId}`, { parentId: main.firmId }).expect(200);
  }
  return { ...site, workmate, main, sibling };
}

const makeSiteWithFirms = async () => addFirms(await makeSite());

const jobIdsOf = async (person, query) =>
  (await person.get("/jobs", query).expect(200)).body.jobs.map(({ id }) => id);

module.exports = { addFirms, makeSiteWithFirms, jobIdsOf };
