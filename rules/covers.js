// Covers: the solid boxes on a contractor's copy of a photo. One is `{ id, by, corners }`, where
// `by` is "reader" or a person's role. Corners `[x, y]` and boxes are in fractions of the photo.

const { LIMITS } = require("./limits");

const COVER_COLOUR = "#1e293b";
/** Of a photo's covers, the reader leaves this many for people to add. */
const LEFT_FOR_PEOPLE = 10;

const cornersOf = ({ x, y, width, height }) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** The least level box that holds all of these points. */
function boxAround(points) {
  const [across, down] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [x, y] = [Math.min(...across), Math.min(...down)];
  return { x, y, width: Math.max(...across) - x, height: Math.max(...down) - y };
}

/** Fits the shapes that the reader found beside `taken` covers, by joining those at one height. */
function fitShapes(shapes, taken) {
  const room = Math.max(1, LIMITS.coversPerPhoto - Math.max(taken, LEFT_FOR_PEOPLE));
  if (shapes.length <= room) return shapes;
  const downwards = [...shapes].sort((a, b) => boxAround(a).y - boxAround(b).y);
  const each = Math.ceil(shapes.length / room);
  return Array.from({ length: Math.ceil(shapes.length / each) }, (_, group) =>
    cornersOf(boxAround(downwards.slice(group * each, (group + 1) * each).flat())),
  );
}

/** A photo's covers once a request has added `boxes` or taken off `coverIds`. Twice is as once. */
function coversAfter({ covers = [] }, { boxes = [], coverIds = [], requestId, role }) {
  const added = boxes
    .map((box, index) => ({ id: `${requestId}.${index}`, by: role, corners: cornersOf(box) }))
    .filter(({ id }) => !covers.some((cover) => cover.id === id));
  return [...covers.filter(({ id }) => !coverIds.includes(id)), ...added];
}

module.exports = { COVER_COLOUR, cornersOf, boxAround, fitShapes, coversAfter };
