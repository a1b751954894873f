// Unit types and plans made through the real routes, and the files that a plan comes in.

const sharp = require("sharp");

/** A white PNG with a blue square centred a quarter of the way across and down. */
const planImage = (width = 400, height = 200) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
        <rect width="100" height="100" fill="#fff"/><rect x="20" y="20" width="10" height="10" fill="#00f"/>
      </svg>`,
    ),
  )
    .png()
    .toBuffer();

/** A PDF with a page for each `[width, height]`, each drawn as `planImage` is. */
function planPdf(...sizes) {
  const pages = sizes.flatMap(([width, height], index) => {
    const drawing = `0 0 1 rg ${width * 0.2} ${height * 0.7} ${width / 10} ${height / 10} re f`;
    return [
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents ${4 + 2 * index} 0 R>>`,
      `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
    ];
  });
  const kids = sizes.map((size, index) => `${3 + 2 * index} 0 R`).join(" ");
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    `<</Type/Pages/Kids[${kids}]/Count ${sizes.length}>>`,
    ...pages,
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
  return Buffer.from(`%PDF-1.4\n${objects.join("")}trailer\n<</Root 1 0 R>>\n%%EOF\n`);
}

/** Whether a picture is blue at a point, given in fractions. */
async function isBlueAt(picture, { x, y }) {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return data[at] < 80 && data[at + 2] > 180;
}

const sendPlan = (person, { id }, bytes, query = {}) =>
  person.post(`/unit-types/${id}/plan`).query(query).attach("file", bytes, "plan");

/** A type for the site's first unit, with a plan. */
async function addUnitType({ staff, developmentId, unit }, { plan, ...fields } = {}) {
  const wanted = { developmentId, name: "B2", rooms: ["Kitchen"], unitIds: [unit.id], ...fields };
  const { unitType } = (await staff.post("/unit-types", wanted).expect(201)).body;
  return (await sendPlan(staff, unitType, plan ?? (await planImage())).expect(200)).body.unitType;
}

module.exports = { planImage, planPdf, isBlueAt, sendPlan, addUnitType };
