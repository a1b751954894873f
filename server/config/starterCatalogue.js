// The catalogue that a new development starts with, written for a Singapore flat. An entry is an
// item, or an item with its repair days; the rest take the development's default. Water, power
// and locks are quick, and parts that are made to order are slow.

const TILED_FLOOR = [
  "Hollow tile",
  "Cracked or chipped tile",
  "Lippage (uneven tile edges)",
  "Grout missing or uneven",
  "Stain or scratch",
];
const SKIRTING = "Skirting loose or gapped";
const DRY_FLOOR = [...TILED_FLOOR, SKIRTING];
const WET_FLOOR = [...TILED_FLOOR, ["Ponding (water does not drain)", 21]];
const TIMBER_FLOOR = [
  "Hollow or creaking boards",
  "Gaps between boards",
  "Scratch, dent or stain",
  ["Warped or uneven boards", 21],
  SKIRTING,
];

const SEEPAGE = ["Seepage or damp patch", 7];
const PAINTED = ["Hairline crack", "Patchy or peeling paint", "Uneven surface", SEEPAGE];
const PAINTED_WALL = [...PAINTED, "Hollow plaster"];
const TILED_WALL = [...TILED_FLOOR, "Sealant missing or gapped", SEEPAGE];
const FALSE_CEILING = [...PAINTED, "Access panel loose or misaligned"];

const DOOR = [
  ["Door not latching", 7],
  ["Lock or handle faulty", 7],
  "Door rubs or squeaks",
  "Scratch, dent or chip",
  "Gap around the frame",
  ["Warped door", 30],
];
const MAIN_DOOR = [["Main door does not lock", 1], ["Door closer faulty", 7], ...DOOR];
const GLASS = ["Glass scratched or cracked", 30];
const SLIDING_DOOR = ["Does not slide smoothly", ["Lock or handle faulty", 7], "Seal loose", GLASS];
const WINDOW = [
  ["Rain leaks in", 7],
  ["Does not close or lock", 7],
  "Stiff to open",
  "Frame scratched or dented",
  "Gasket or sealant gapped",
  GLASS,
];

const joinery = (piece) => [
  `${piece} door misaligned`,
  `${piece} hinge or drawer faulty`,
  [`${piece} laminate chipped or peeling`, 21],
];
const RAILING = [["Railing loose", 1], "Railing rusty or scratched"];

const LIGHT = ["Light point or switch not working", 3];
const POWER = [["Dead socket", 3], LIGHT, "Switch or socket plate loose or crooked"];
const AIRCON = [
  ["Aircon not cooling", 7],
  ["Aircon dripping", 3],
  ["Aircon noisy", 7],
];
const LIVING_FITTINGS = [...POWER, ...AIRCON, ["TV or data point not working", 7]];
const FLOOR_TRAP = ["Floor trap choked or smelly", 3];
const PLUMBING = [["Tap or pipe leaking", 3], ["Weak water flow", 7], FLOOR_TRAP];

const BEDROOM = {
  Floor: TIMBER_FLOOR,
  Wall: PAINTED_WALL,
  Ceiling: PAINTED,
  Door: DOOR,
  Window: WINDOW,
  Components: joinery("Wardrobe"),
  "M&E fittings": LIVING_FITTINGS,
};

const BATHROOM = {
  Floor: WET_FLOOR,
  Wall: TILED_WALL,
  Ceiling: FALSE_CEILING,
  Door: DOOR,
  Window: WINDOW,
  Components: [
    ["Shower screen leaking or loose", 7],
    ["Mirror scratched or spotted", 21],
    "Towel rail or paper holder loose",
    ...joinery("Vanity"),
  ],
  "M&E fittings": [
    ...PLUMBING,
    ["Toilet not flushing or keeps running", 3],
    ["Basin draining slowly", 3],
    ["Basin or toilet chipped", 21],
    ["No hot water", 3],
    ["Exhaust fan not working", 7],
    LIGHT,
  ],
};

const ROOMS = {
  Foyer: {
    Floor: DRY_FLOOR,
    Wall: PAINTED_WALL,
    Ceiling: PAINTED,
    Door: MAIN_DOOR,
    Components: ["Gate stiff or scratched", ...joinery("DB cabinet")],
    "M&E fittings": [
      ["Circuit breaker keeps tripping", 1],
      ["Doorbell or intercom not working", 7],
      ["Fire alarm device faulty", 3],
      ...POWER,
    ],
  },
  "Living and dining": {
    Floor: DRY_FLOOR,
    Wall: PAINTED_WALL,
    Ceiling: FALSE_CEILING,
    Window: WINDOW,
    "M&E fittings": LIVING_FITTINGS,
  },
  Kitchen: {
    Floor: WET_FLOOR,
    Wall: TILED_WALL,
    Ceiling: FALSE_CEILING,
    Door: DOOR,
    Window: WINDOW,
    Components: [["Worktop chipped or stained", 21], "Worktop joint gapped", ...joinery("Cabinet")],
    "M&E fittings": [
      ...PLUMBING,
      ["Sink draining slowly", 3],
      "Sink scratched or dented",
      ["Hob, hood or oven not working", 7],
      ...POWER,
    ],
  },
  Yard: {
    Floor: WET_FLOOR,
    Wall: PAINTED_WALL,
    Ceiling: PAINTED,
    Door: DOOR,
    Window: WINDOW,
    Components: ["Drying rack loose or stiff", ["Refuse hopper does not seal", 7]],
    "M&E fittings": [...PLUMBING, ...POWER],
  },
  "Master bedroom": BEDROOM,
  "Bedroom 2": BEDROOM,
  "Bedroom 3": BEDROOM,
  "Master bathroom": BATHROOM,
  "Common bathroom": BATHROOM,
  "Household shelter": {
    Floor: TILED_FLOOR,
    Wall: PAINTED,
    Ceiling: PAINTED,
    Door: ["Steel door hard to close", "Door gasket damaged", "Rust or scratch"],
    Components: ["Ventilation plate stuck or rusty"],
    "M&E fittings": POWER,
  },
  Balcony: {
    Floor: WET_FLOOR,
    Wall: PAINTED_WALL,
    Ceiling: PAINTED,
    Door: SLIDING_DOOR,
    Components: RAILING,
    "M&E fittings": [FLOOR_TRAP, ...POWER],
  },
  "AC ledge": {
    Floor: [["Ponding (water does not drain)", 21], "Cracked screed", ["Debris left behind", 7]],
    Wall: PAINTED,
    Components: RAILING,
    "M&E fittings": [
      ["Condenser noisy or vibrating", 7],
      ["Pipe insulation torn", 7],
      ["Drain pipe leaking", 3],
    ],
  },
};

/** `{ room, category, item, repairDays }`, in display order. */
const STARTER_CATALOGUE = Object.entries(ROOMS).flatMap(([room, categories]) =>
  Object.entries(categories).flatMap(([category, entries]) =>
    entries.map((entry) => {
      const [item, repairDays = null] = [entry].flat();
      return { room, category, item, repairDays };
    }),
  ),
);

module.exports = { STARTER_CATALOGUE };
