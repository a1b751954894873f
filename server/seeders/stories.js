// What happens to the demo's defects, as lists of actions, and the words that people type.

/** How long ago the first defect was lodged, in days. */
const HISTORY_DAYS = 90;

// Each story with how common it is.
const OPEN_STORIES = {
  "": 14,
  assign: 17,
  "assign setVisit": 12,
  "assign chase": 6,
  "assign setTarget": 3,
  "assign cantDo": 3,
  "assign start": 17,
  "assign start markDone": 18,
  "assign start markDone reject": 5,
  "assign start markDone reject start": 2,
  "assign start markDone reject start markDone": 2,
  "assign start markDone confirm reopen": 1,
};
const CLOSED_STORIES = {
  "assign start markDone confirm": 78,
  "assign chase start markDone confirm": 5,
  "assign start markDone reject start markDone confirm": 7,
  "assign start markDone reject start markDone reject start markDone confirm": 1,
  "assign start markDone close": 3,
  close: 4,
  withdraw: 2,
};

/** Three in ten defects come out open: most of the new ones, and a tail of the old. */
function storyFor(daysAgo, chance) {
  const [, open] = [
    [7, 0.92],
    [21, 0.52],
    [45, 0.26],
    [Infinity, 0.15],
  ].find(([days]) => daysAgo < days);
  const story = chance.weighted(chance.fraction() < open ? OPEN_STORIES : CLOSED_STORIES);
  return story === "assign chase" && daysAgo > 45 ? `${story} recordNotice` : story;
}

/** Cases that give the demo's owner and contractor something in every state, oldest first. */
const SHOWCASE = [
  [43, "Master bedroom", "Hairline crack", "assign setTarget chase recordNotice"],
  [40, "Kitchen", "Cracked or chipped tile", "assign start markDone confirm"],
  [33, "Master bathroom", "Hollow tile", "assign start markDone reject start markDone confirm"],
  [27, "Yard", "Grout missing or uneven", "withdraw"],
  [22, "Living and dining", "Hairline crack", "assign start markDone reject"],
  [18, "Master bedroom", "Seepage or damp patch", "assign chase start"],
  [14, "Foyer", "Lippage (uneven tile edges)", "assign cantDo"],
  [12, "Common bathroom", "Ponding (water does not drain)", "assign start markDone"],
  [11, "Bedroom 2", "Hairline crack", "assign start markDone reject start markDone"],
  [6, "Kitchen", "Hollow tile", "assign start"],
  [3, "Balcony", "Cracked or chipped tile", "assign setVisit"],
  [2, "Bedroom 2", "Stiff to open", "assign"],
  [1, "Foyer", "Door not latching", ""],
  [0.1, "Bedroom 3", "Rain leaks in", ""],
].map(([daysAgo, room, item, story]) => ({ daysAgo, room, item, story }));

const PLACES = {
  Floor: ["Third row from the door", "In the far corner, marked with tape", "Beside the threshold"],
  Wall: ["Left of the switch, about 1.2 m up", "Behind the door", "Far wall, marked with tape"],
  Ceiling: ["Next to the light point", "In the corner above the door", "Along the cornice"],
  Door: ["Handle side", "Near the bottom hinge", "Worse in the afternoon"],
  Window: ["Left panel", "Bottom right corner", "Along the sill, after heavy rain"],
  Components: ["Lower left, marked with tape", "On the side facing the door", "Top edge"],
  "M&E fittings": ["The one nearest the door", "Has been like this since key collection"],
};

/** Some owners sign their notes, which shows the masking at work. */
function locationNoteFor(category, owner, chance, { signed = chance.oneIn(12) } = {}) {
  const place = chance.pick(PLACES[category]);
  return signed ? `${place}. Call ${owner.displayName} on ${owner.phone} before coming.` : place;
}

const NOTES = {
  chase: ["The owner is asking for a date. When can you attend?", "Please attend this week."],
  cantDo: ["Nobody was home at the agreed time.", "Rang twice, no answer."],
  setTarget: ["The matching material is on order."],
  reject: [
    "Still the same in one corner.",
    "The repair does not match the rest.",
    "It came back after two days.",
  ],
  reopen: ["The owner reports that it has come back."],
  withdraw: ["It was only dirt, and has cleaned off."],
};

const CLOSINGS = {
  lodged: [
    { reason: "duplicate", note: "Already lodged as another case." },
    { reason: "notADefect", note: "Measured on site and within tolerance." },
  ],
  done: [{ reason: "fixed", note: "Checked on site with the owner." }],
};

/** Area, note, and the category whose usual contractor takes it. */
const COMMON_FEEDBACK = [
  ["Lift lobby", "Cracked floor tile in front of lift B", "Floor"],
  ["Corridor", "Water stain on the ceiling near the riser", "Ceiling"],
  ["Staircase", "Hairline crack along the landing wall", "Wall"],
  ["Staircase", "Fire door does not close by itself", "Door"],
  ["Corridor", "Socket plate loose beside the refuse room", "M&E fittings"],
  ["Car park", "Ponding at the foot of the ramp", "Floor", -1],
  ["Car park", "Seepage on the wall behind lot 48", "Wall", -2],
  ["Pool deck", "Chipped tile at the shallow end", "Floor", 1],
  ["Function room", "Window leaks in heavy rain", "Window", 1],
].map(([commonArea, locationNote, trade, level]) => ({ commonArea, locationNote, trade, level }));

module.exports = {
  HISTORY_DAYS,
  SHOWCASE,
  NOTES,
  CLOSINGS,
  COMMON_FEEDBACK,
  storyFor,
  locationNoteFor,
};
