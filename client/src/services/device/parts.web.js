// The app's parts (see src/parts), each a script of its own. What two parts both import is in the
// script that everyone loads first.

const PARTS = {
  owner: () => import("../../parts/owner"),
  contractor: () => import("../../parts/contractor"),
  staff: () => import("../../parts/staff"),
  details: () => import("../../parts/details"),
  gestures: () => import("../../parts/gestures"),
};

const loaded = {};

/** Undefined until it has been loaded. */
export const partAtHand = (name) => loaded[name];

export async function loadPart(name) {
  loaded[name] ??= (await PARTS[name]()).default;
}
