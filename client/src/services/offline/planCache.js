// Fetches floor plans ahead, so that pins can be placed and read with no signal.

import { photoUri } from "./photoCache";

/** One at a time, since each is large. One that is on the device already costs no request. */
export async function prefetchPlans(plans) {
  for (const plan of plans.filter(Boolean)) await photoUri(plan, "full");
}
