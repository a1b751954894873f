// The demo's unit types, and their plans, drawn in code.

const sharp = require("sharp");
const { HANDWRITING } = require("./addWriting");

/** Pixels to a metre, and the paper left round a plan. */
const METRE = 120;
const BORDER = 50;

// A room is [left, top, width, depth] in metres, and then the wall that has its door and how far along.
const UNIT_TYPES = [
  {
    name: "C1 (3-bedroom)",
    size: [13.6, 9.6],
    rooms: {
      Balcony: [0, 0, 4.4, 1.5],
      "Living and dining": [0, 1.5, 4.4, 5.3, "top", 1.7],
      Foyer: [0, 6.8, 2, 2.8, "bottom", 0.5],
      Kitchen: [2, 6.8, 3.8, 2.8, "top", 0.5],
      Yard: [5.8, 7.6, 2.2, 2, "left", 0.5],
      "Household shelter": [5.8, 5.6, 2.2, 2, "top", 0.3],
      "Bedroom 3": [4.4, 0.8, 2.8, 3.6, "bottom", 1.7],
      "Bedroom 2": [7.2, 0.8, 2.8, 3.6, "bottom", 0.3],
      "Master bedroom": [10, 0.8, 3.6, 4.8, "left", 3.75],
      "Common bathroom": [8, 5.6, 2.6, 2.4, "top", 0.3],
      "Master bathroom": [10.6, 5.6, 3, 2.4, "top", 0.4],
      "AC ledge": [8, 8, 3.6, 1.2],
    },
    halls: [
      [4.4, 4.4, 5.6, 1.2],
      [4.4, 5.6, 1.4, 1.2],
    ],
  },
  {
    name: "B2 (2-bedroom)",
    size: [10.4, 8.6],
    rooms: {
      Balcony: [0, 0, 4, 1.4],
      "Living and dining": [0, 1.4, 4, 4.6, "top", 1.5],
      Foyer: [0, 6, 1.8, 2.6, "bottom", 0.4],
      Kitchen: [1.8, 6, 3.4, 2.6, "top", 0.5],
      "Bedroom 2": [4, 0.8, 3, 3.4, "bottom", 1.8],
      "Master bedroom": [7, 0.8, 3.4, 4.6, "left", 3.55],
      "Common bathroom": [5.2, 5.4, 2.4, 2.2, "top", 0.3],
      "Master bathroom": [7.6, 5.4, 2.8, 2.2, "top", 0.4],
      "AC ledge": [5.2, 7.6, 3.4, 1],
    },
    halls: [
      [4, 4.2, 3, 1.2],
      [4, 5.4, 1.2, 0.6],
    ],
  },
  {
    name: "A1 (1-bedroom)",
    size: [7.4, 8],
    rooms: {
      Balcony: [0, 0, 4, 1.4],
      "Living and dining": [0, 1.4, 4, 4.2, "top", 1.5],
      Foyer: [0, 5.6, 1.6, 2.4, "bottom", 0.35],
      Kitchen: [1.6, 5.6, 2.4, 2.4, "top", 0.4],
      "Master bedroom": [4, 0.8, 3.4, 3.9, "left", 2.8],
      "Master bathroom": [4, 4.7, 3.4, 2.3, "top", 2.2],
      "AC ledge": [4, 7, 2.8, 1],
    },
    halls: [],
  },
];

const FLOORS = [
  [/bedroom/i, "#f3e7d3"],
  [/bathroom|kitchen|yard/i, "#e2edf2"],
  [/balcony|ledge/i, "#e4ebdf"],
  [/./, "#f8f6f1"],
];
/** These open into one another, so no wall is drawn between them. */
const OPEN_PLAN = /living|foyer/i;
const DOOR = 0.85;
const INK = "#334155";

const rect = ([x, y, width, height], look) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${look}/>`;

function door([x, y, , depth, wall, along]) {
  if (!wall) return "";
  const place = {
    top: `translate(${x + along} ${y})`,
    bottom: `translate(${x + along} ${y + depth}) scale(1 -1)`,
    left: `translate(${x} ${y + along}) rotate(90) scale(1 -1)`,
  }[wall];
  return `<g transform="${place}">${rect([0, -0.09, DOOR, 0.18], 'fill="#f8f6f1"')}
    <path d="M0 0V${DOOR}A${DOOR} ${DOOR} 0 0 0 ${DOOR} 0" fill="none" stroke="#64748b" stroke-width=".025"/></g>`;
}

const windowOf = ([x, y, width]) =>
  rect(
    [x + width * 0.2, y - 0.06, width * 0.6, 0.12],
    `fill="#cfe6f5" stroke="${INK}" stroke-width=".02"`,
  );

function drawing({ rooms, halls }) {
  const named = Object.entries(rooms);
  const open = [...named.filter(([name]) => OPEN_PLAN.test(name)).map(([, box]) => box), ...halls];
  const closed = named.filter(([name]) => !OPEN_PLAN.test(name));
  const floorOf = (name) => `fill="${FLOORS.find(([words]) => words.test(name))[1]}"`;
  return [
    ...open.map((box) => rect(box, `stroke="${INK}" stroke-width=".2"`)),
    ...open.map((box) => rect(box, floorOf("hall"))),
    ...closed.map(([name, box]) =>
      rect(box, `${floorOf(name)} stroke="${INK}" stroke-width=".12"`),
    ),
    ...named.filter(([name]) => /bedroom/i.test(name)).map(([, box]) => windowOf(box)),
    ...named.map(([, box]) => door(box)),
  ].join("");
}

const paperOf = ({ size }) => size.map((metres) => Math.round(metres * METRE) + 2 * BORDER);

/** The point of a plan that is these shares of the way across and down a room. */
function pointInRoom(type, room, mirrored, [across, down]) {
  const [left, top, width, depth] = type.rooms[room];
  const paper = paperOf(type);
  const x = (BORDER + (left + width * across) * METRE) / paper[0];
  const y = (BORDER + (top + depth * down) * METRE) / paper[1];
  return { x: Number((mirrored ? 1 - x : x).toFixed(4)), y: Number(y.toFixed(4)) };
}

async function roomName(type, room, mirrored) {
  const text = {
    text: `<span foreground="${INK}">${room}</span>`,
    font: `${HANDWRITING.family} 46`,
    fontfile: HANDWRITING.file,
    width: Math.round(type.rooms[room][2] * METRE),
    align: "centre",
    rgba: true,
  };
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
  const { x, y } = pointInRoom(type, room, mirrored, [0.5, 0.58]);
  const [width, height] = paperOf(type);
  const [left, top] = [x * width - info.width / 2, y * height - info.height / 2].map(Math.round);
  return { input: data, left, top };
}

/** A type's plan, as a PNG. */
async function drawPlan(type, mirrored) {
  const [width, height] = paperOf(type);
  const flip = mirrored ? `translate(${width}) scale(-1 1)` : "";
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${rect([0, 0, width, height], 'fill="#fff"')}
    <g transform="${flip} translate(${BORDER} ${BORDER}) scale(${METRE})">${drawing(type)}</g></svg>`;
  const names = Object.keys(type.rooms).map((room) => roomName(type, room, mirrored));
  const picture = await sharp(Buffer.from(svg))
    .composite(await Promise.all(names))
    .png({ compressionLevel: 1 })
    .toBuffer();
  return { picture, width, height };
}

module.exports = { UNIT_TYPES, drawPlan, pointInRoom };
