// Setting up a plan, and measuring where pins and marks are drawn.

const { expect } = require("@playwright/test");
const { UNIT_TYPES, drawPlan } = require("../../server/seeders/floorPlans");

/** Gives the site's unit a type with a plan. */
async function addPlan({ staff, developmentId, unit }, { mirrored = false } = {}) {
  const { unitType } = await staff.post("/unit-types", {
    developmentId,
    name: "A1",
    rooms: Object.keys(UNIT_TYPES[2].rooms),
    unitIds: [unit.id],
    mirroredUnitIds: mirrored ? [unit.id] : [],
  });
  const { picture } = await drawPlan(UNIT_TYPES[2], false);
  return (await staff.sendFile(`/unit-types/${unitType.id}/plan`, picture)).unitType;
}

const drawn = (scope, testId) => scope.getByTestId(testId).filter({ visible: true }).last();

/** The place on screen of a point of a picture. */
async function placeOn(picture, { x, y }) {
  const box = await picture.boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Where the middle of `shape` is, in fractions of `picture`. */
async function middleOn(picture, shape) {
  const [whole, part] = [await picture.boundingBox(), await shape.boundingBox()];
  return {
    x: (part.x + part.width / 2 - whole.x) / whole.width,
    y: (part.y + part.height / 2 - whole.y) / whole.height,
  };
}

/** Matches a point to within a hundredth of the picture. */
const near = ({ x, y }) => ({ x: expect.closeTo(x, 1.7), y: expect.closeTo(y, 1.7) });

const expectAt = (picture, shape, point) =>
  expect.poll(() => middleOn(picture, shape)).toEqual(near(point));

/** Moves fingers, each `[from, to]` on screen, together. */
async function moveFingers(page, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (share) =>
    fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
  await send("touchStart", at(0));
  for (let step = 1; step <= 20; step++) await send("touchMove", at(step / 20));
  await send("touchEnd", []);
}

module.exports = { addPlan, drawn, placeOn, near, expectAt, moveFingers };
