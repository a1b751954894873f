// What tests do on the staff's screens.

import { screen, waitFor } from "@testing-library/react-native";
import { press, reread } from "./steps";

export { inDays, press, reread } from "./steps";

/** Opens a Select and takes one of its choices. */
export async function choose(label, option) {
  await press(new RegExp(`^${label}: `));
  await press(option, "radio");
}

/** Takes an action that a case does not lead with. */
export async function pressUnderMore(name) {
  await press("More");
  await press(name);
}

export async function select(...defects) {
  for (const { caseNumber } of defects) await press(`Select case ${caseNumber}`, "checkbox");
}

/** Waits until the queue lists exactly these cases. */
export function expectListed(defects, { anyOrder } = {}) {
  const ordered = (labels) => (anyOrder ? labels.sort() : labels);
  const expected = ordered(defects.map(({ caseNumber }) => `Select case ${caseNumber}`));
  return waitFor(() => {
    const boxes = screen.queryAllByLabelText(/^Select case \d+$/, { includeHiddenElements: true });
    expect(ordered(boxes.map(({ props }) => props.accessibilityLabel))).toEqual(expected);
  });
}

export const entriesOf = async (site, defect, action) =>
  (await reread(site, defect)).timeline.filter((entry) => entry.action === action);
