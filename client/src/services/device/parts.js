// The app's parts (see src/parts). An installed app has them all. See the browser's twin.

const PARTS = {
  owner: () => require("../../parts/owner"),
  contractor: () => require("../../parts/contractor"),
  staff: () => require("../../parts/staff"),
  details: () => require("../../parts/details"),
  gestures: () => require("../../parts/gestures"),
};

export const partAtHand = (name) => PARTS[name]().default;

export async function loadPart() {}
