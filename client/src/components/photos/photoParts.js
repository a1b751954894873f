// The nine parts of a photo by name, for covering without a drag and for saying where a cover is.

import { boxAround } from "handover-rules/covers";
import { boxAt } from "../photos/photoPoints";

const NAMES = [
  ["top left", "top middle", "top right"],
  ["middle left", "centre", "middle right"],
  ["bottom left", "bottom middle", "bottom right"],
];

export const PARTS = NAMES.flatMap((row, down) =>
  row.map((name, across) => ({ name, box: boxAt([(across + 0.5) / 3, (down + 0.5) / 3], 1 / 3) })),
);

/** The name of the part that holds the middle of a shape. */
export function partHolding(corners) {
  const { x, y, width, height } = boxAround(corners);
  const third = (position) => Math.min(Math.max(Math.floor(position * 3), 0), 2);
  return NAMES[third(y + height / 2)][third(x + width / 2)];
}
