// Photos and defects made through the real routes.

const { randomUUID } = require("node:crypto");
const sharp = require("sharp");

const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "#94a3b8" } });

const sendPhoto = (person, bytes, name = "photo.jpg") =>
  person.post("/media").attach("file", bytes, name);

let made = 0;

/** Each is of another colour, as no two photos taken are the same. */
function newPhoto() {
  made += 1;
  const [r, g, b] = [1, 16, 256].map((step) => (Math.floor(made / step) % 16) * 16);
  return sharp({ create: { width: 64, height: 48, channels: 3, background: { r, g, b } } })
    .jpeg()
    .toBuffer();
}

/** Uploads a photo and gives its key. */
async function upload(person, bytes) {
  const { body } = await sendPhoto(person, bytes ?? (await newPhoto())).expect(201);
  return body.storageKey;
}

/** The body of a lodgement in the site's first unit. */
const lodgement = async (site, person, fields) => ({
  id: randomUUID(),
  unitId: site.unit.id,
  catalogueItemId: site.item.id,
  locationNote: "By the sink",
  photoKeys: fields?.photoKeys ?? [await upload(person)],
  ...fields,
});

async function lodge(site, { by = site.owner, ...fields } = {}) {
  const { body } = await by.post("/defects", await lodgement(site, by, fields)).expect(201);
  return body.defect;
}

/** Options that make `lodge` and `defectIn` give common property feedback. */
const common = ({ staff, developmentId }) => ({
  by: staff,
  isCommon: true,
  developmentId,
  commonArea: "Lift lobby",
  level: 2,
});

const move = (person, { id }, action, fields) =>
  person.post(`/defects/${id}/transition`, { action, requestId: randomUUID(), ...fields });

/** Starts an assigned job and marks it done. */
async function repair(contractor, defect) {
  await move(contractor, defect, "start").expect(200);
  await move(contractor, defect, "markDone", { photoKeys: [await upload(contractor)] }).expect(200);
}

/** The defect as staff read it now. */
const reread = async (site, { id }) =>
  (await site.staff.get(`/defects/${id}`).expect(200)).body.defect;

/** A new defect, taken along the flow as far as `status`. */
async function defectIn(site, status, options) {
  const defect = await lodge(site, options);
  const { staff, owner, contractor } = site;
  if (status !== "lodged") {
    await move(staff, defect, "assign", { contractorId: contractor.id }).expect(200);
  }
  if (status === "inProgress") await move(contractor, defect, "start").expect(200);
  if (status === "done" || status === "closed") await repair(contractor, defect);
  if (status === "closed")
    await move(defect.isCommon ? staff : owner, defect, "confirm").expect(200);
  return reread(site, defect);
}

/** The texts of a person's messages, newest first. */
const messagesOf = async (person) =>
  (await person.get("/messages").expect(200)).body.messages.map(({ text }) => text);

module.exports = {
  picture,
  newPhoto,
  sendPhoto,
  upload,
  lodgement,
  lodge,
  common,
  move,
  repair,
  reread,
  defectIn,
  messagesOf,
};
